import * as z from 'zod';

import { createTextSchema } from '../text/storableText.ts';

export const idSchema = createTextSchema({ min: 1, max: 200 });

// PostgreSQL has no year 0.
function hasStorableYear(isoText: string): boolean {
  return !isoText.startsWith('0000');
}

/** UTC with milliseconds, so that timestamps sort as strings. */
export const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine(hasStorableYear, 'year must be at least 1');

export const dateSchema = z.iso.date().refine(hasStorableYear, 'year must be at least 1');

export const recordFields = { id: idSchema, updatedAt: timestampSchema };

/** Comparator for code-unit order, which is chronological for ISO dates, times and timestamps. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
