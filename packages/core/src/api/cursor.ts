import { createTextSchema } from '../text/storableText.ts';

export interface Cursor {
  /** Identifies one history of the database. It changes after a restore from backup. */
  epoch: string;
  version: number;
  /** Key of the last record read at `version`, or null if all of `version` was read. */
  recordKey: string | null;
}

const CURSOR_PATTERN = /^([\w-]+):(\d{1,15})(?::([\s\S]+))?$/;

export const cursorSchema = createTextSchema({ max: 400 }).regex(
  CURSOR_PATTERN,
  'must be a cursor returned by a pull',
);

export function isWellFormedCursor(cursor: string): boolean {
  return cursorSchema.safeParse(cursor).success;
}

export function encodeCursor({ epoch, version, recordKey }: Cursor): string {
  return recordKey === null ? `${epoch}:${version}` : `${epoch}:${version}:${recordKey}`;
}

export function decodeCursor(cursor: string): Cursor {
  const [, epoch, version, recordKey] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (epoch === undefined) {
    throw new SyntaxError(`cursor must have the format epoch:version[:key], received "${cursor}"`);
  }
  return { epoch, version: Number(version), recordKey: recordKey ?? null };
}

/** Returns the cursor that precedes every change of the same epoch. */
export function rewindCursor(cursor: string): string {
  return encodeCursor({ epoch: decodeCursor(cursor).epoch, version: 0, recordKey: null });
}
