const FONT_URL_PATTERN = /url\("([^"]+\.ttf[^"]*)"\)/;

async function fetchDataUrl(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob();

  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

// An SVG image loads no external resource, so fonts are embedded.
async function embedFont({ cssText }: CSSRule): Promise<string> {
  const url = FONT_URL_PATTERN.exec(cssText)?.[1];
  return url ? cssText.replace(url, await fetchDataUrl(url)) : cssText;
}

/** An image of `element`, drawn by the browser's own layout engine through an SVG foreignObject. */
export async function renderElement(element: HTMLElement): Promise<HTMLImageElement> {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  const style = document.createElement('style');
  style.textContent = (await Promise.all(rules.map(embedFont))).join('\n');

  const serializer = new XMLSerializer();
  const content = serializer.serializeToString(style) + serializer.serializeToString(element);
  const size = `width="${element.offsetWidth}" height="${element.offsetHeight}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><foreignObject ${size}>${content}</foreignObject></svg>`;

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}
