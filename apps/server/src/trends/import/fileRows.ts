export const REQUIRED_FIELDS = [
  'platform',
  'format',
  'title',
  'momentum',
  'observedAt',
  'expiresAt',
];
const OPTIONAL_FIELDS = ['id', 'summary', 'hookPattern', 'tags', 'exampleUrl'];

/** One unvalidated trend of a file. */
export interface FileRow {
  /** Such as "row 4" or "record 2". */
  location: string;
  /** By field name. Blank values are absent. */
  values: Record<string, unknown>;
  /** Set if the row's structure is invalid, so that its values cannot be assigned to fields. */
  structureError?: string;
}

export interface FileContent {
  rows: FileRow[];
  /** Column names or keys that are not fields of a trend. */
  ignoredNames: string[];
}

/** Makes "Hook Pattern", "hook_pattern" and "hookPattern" equal. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const FIELDS_BY_NAME = new Map([
  ...[...REQUIRED_FIELDS, ...OPTIONAL_FIELDS].map(
    (field) => [normalizeName(field), field] as const,
  ),
  ['observed', 'observedAt'],
  ['expires', 'expiresAt'],
  ['hashtags', 'tags'],
]);

export function findField(name: string): string | undefined {
  return FIELDS_BY_NAME.get(normalizeName(name));
}

export function isBlank(value: unknown): boolean {
  return value === undefined || value === null || (typeof value === 'string' && !value.trim());
}
