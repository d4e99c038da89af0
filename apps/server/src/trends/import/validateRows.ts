import { truncateText } from '@creator-planner/core/text/storableText';
import type * as z from 'zod';

import { CommandError } from '../../command.ts';

import type { FileRow } from './fileRows.ts';
import { type RowFields, rowSchema } from './rowSchema.ts';

const MAX_PRINTED_VALUE_LENGTH = 80;

export interface ValidRow {
  location: string;
  fields: RowFields;
}

export function assertNoRowErrors(errors: string[]): void {
  if (errors.length === 0) return;
  throw new CommandError(['Nothing was imported. Correct these errors:', ...errors].join('\n  '));
}

function describeIssue({ location, values }: FileRow, issue: z.core.$ZodIssue): string {
  const field = String(issue.path[0]);
  if (!(field in values)) return `${location}: ${field} is missing`;

  const json = JSON.stringify(values[field]);
  const excerpt = truncateText(json, MAX_PRINTED_VALUE_LENGTH);
  return `${location}: ${field} ${excerpt}${excerpt === json ? '' : '…'} ${issue.message}`;
}

/** Throws a `CommandError` that lists every invalid value, if there is one. */
export function validateRows(rows: FileRow[]): ValidRow[] {
  const validRows: ValidRow[] = [];
  const errors: string[] = [];

  for (const row of rows) {
    if (row.structureError) {
      errors.push(`${row.location}: ${row.structureError}`);
      continue;
    }

    const result = rowSchema.safeParse(row.values);
    if (result.success) validRows.push({ location: row.location, fields: result.data });
    else errors.push(...result.error.issues.map((issue) => describeIssue(row, issue)));
  }

  assertNoRowErrors(errors);
  return validRows;
}
