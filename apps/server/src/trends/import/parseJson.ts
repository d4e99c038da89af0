import { CommandError } from '../../command.ts';

import { type FileContent, type FileRow, findField, isBlank } from './fileRows.ts';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseRecords(text: string): unknown[] {
  try {
    const document: unknown = JSON.parse(text);
    const content = isObject(document) && 'trends' in document ? document.trends : document;
    return Array.isArray(content) ? content : [content];
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new CommandError(`The file is not valid JSON. ${error.message}`);
  }
}

function buildRow(record: unknown, index: number): FileRow {
  const row: FileRow = { location: `record ${index + 1}`, values: {} };
  if (!isObject(record)) return { ...row, structureError: 'must be an object' };

  for (const [name, value] of Object.entries(record)) {
    const field = findField(name);
    if (!field || isBlank(value)) continue;

    if (field in row.values) row.structureError = `has two keys for ${field}`;
    row.values[field] = value;
  }
  return row;
}

/** Accepts one trend, an array of trends, or `{ "trends": [...] }`. */
export function parseJson(text: string): FileContent {
  const records = parseRecords(text);
  const names = new Set(records.filter(isObject).flatMap(Object.keys));
  return {
    rows: records.map(buildRow),
    ignoredNames: [...names].filter((name) => !findField(name)),
  };
}
