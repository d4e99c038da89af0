import type { PostFields } from '../../drafts/postText.ts';
import { formatList } from '../messageText.ts';
import type { Tip } from '../tip.ts';

const FIELDS = [
  { key: 'hook', name: 'title' },
  { key: 'body', name: 'description' },
  { key: 'cta', name: 'call to action' },
] as const;

/** Substitutes the full-width forms, which keep the meaning of "<3" and "5 > 3". */
function replaceAngleBrackets(text: string): string {
  return text.replaceAll('<', '＜').replaceAll('>', '＞');
}

export function findAngleBrackets(fields: PostFields): Tip | null {
  if (fields.platform !== 'youtube') return null;

  const invalidFields = FIELDS.filter(({ key }) => /[<>]/.test(fields[key]));
  if (invalidFields.length === 0) return null;

  const fieldNames = formatList(invalidFields, ({ name }) => name);
  return {
    kind: 'angleBrackets',
    summary: 'YouTube rejects < and >',
    message: `YouTube won’t accept the < or > in your ${fieldNames}.`,
    fix: {
      label: 'Swap for look-alikes',
      changes: Object.fromEntries(
        invalidFields.map(({ key }) => [key, replaceAngleBrackets(fields[key])]),
      ),
    },
  };
}
