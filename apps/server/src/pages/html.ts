/** Markup that is safe to insert into a page. */
export interface Html {
  markup: string;
}

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes each value, unless it is `Html` already. */
export function html(strings: TemplateStringsArray, ...values: (Html | string | number)[]): Html {
  const parts = values.map((value) =>
    typeof value === 'object' ? value.markup : escapeText(String(value)),
  );
  return { markup: String.raw({ raw: strings }, ...parts) };
}
