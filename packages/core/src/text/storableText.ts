import * as z from 'zod';

/** Storage limit of one text field, in UTF-16 code units. Platform limits never block storage. */
export const MAX_FIELD_LENGTH = 50_000;

export interface Bounds {
  min: number;
  max: number;
}

// With the `u` flag the range matches a surrogate only when it is not part of a pair.
const UNSTORABLE_PATTERN = /[\0\uD800-\uDFFF]/gu;

/** Removes U+0000 and replaces lone surrogates, neither of which PostgreSQL can store. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_PATTERN, (character) => (character === '\0' ? '' : '\uFFFD'));
}

export function createTextSchema({
  min = 0,
  max = MAX_FIELD_LENGTH,
}: Partial<Bounds>): z.ZodString {
  // Zod's `min` and `max` count code points; every limit in this product counts code units.
  return z
    .string()
    .refine((text) => text.length >= min && text.length <= max, {
      error: `length must be from ${min} to ${max}`,
      abort: true,
    })
    .refine(
      (text) => text.search(UNSTORABLE_PATTERN) === -1,
      'must not contain U+0000 or a lone surrogate',
    )
    .meta({ minLength: min, maxLength: max });
}

export const fieldTextSchema = createTextSchema({ max: MAX_FIELD_LENGTH });

/** Whether `text`, without surrounding whitespace, has a length inside `bounds`. */
export function hasValidLength(text: string, bounds: Bounds): boolean {
  const { length } = text.trim();
  return length >= bounds.min && length <= bounds.max;
}

/** Cuts `text` to `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}
