import { CsvError, parse } from 'csv-parse/sync';

import { CommandError } from '../../command.ts';

import { type FileContent, type FileRow, findField, isBlank, REQUIRED_FIELDS } from './fileRows.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 50;
const MIN_HEADER_FIELD_COUNT = 3;

function isHeader(cells: string[]): boolean {
  return new Set(cells.map(findField).filter(Boolean)).size >= MIN_HEADER_FIELD_COUNT;
}

function createMissingHeaderError(): CommandError {
  return new CommandError(
    `No header in the first ${MAX_HEADER_LINE_NUMBER} lines. ` +
      `Add a row that names the columns ${REQUIRED_FIELDS.join(', ')}.`,
  );
}

/** The delimiter that splits one of the first lines into field names. */
function findDelimiter(text: string): string {
  const lines = text.split(/\r\n?|\n/, MAX_HEADER_LINE_NUMBER);
  const delimiter = DELIMITERS.find((candidate) =>
    lines.some((line) => isHeader(line.split(candidate))),
  );
  if (delimiter === undefined) throw createMissingHeaderError();
  return delimiter;
}

function parseRecords(text: string, delimiter: string): string[][] {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CommandError(`The file is not valid CSV. ${error.message}`);
  }
}

function assertFieldsAreValid(fields: (string | undefined)[]): void {
  const missingFields = REQUIRED_FIELDS.filter((field) => !fields.includes(field));
  if (missingFields.length > 0) {
    throw new CommandError(`The header lacks required columns: ${missingFields.join(', ')}.`);
  }

  const repeatedField = fields.find((field, index) => field && fields.indexOf(field) !== index);
  if (repeatedField) {
    throw new CommandError(`The header has two columns for ${repeatedField}. Remove one.`);
  }
}

function buildRow(
  cells: string[],
  header: string[],
  fields: (string | undefined)[],
  rowNumber: number,
): FileRow {
  const row: FileRow = { location: `row ${rowNumber}`, values: {} };

  for (const [index, cell] of cells.entries()) {
    if (isBlank(cell)) continue;

    const field = fields[index];
    if (field) row.values[field] = cell;
    if (index >= header.length) {
      row.structureError =
        `cell ${index + 1} (${JSON.stringify(cell)}) is beyond the last column; ` +
        'put quotes around values that contain the delimiter';
    }
  }
  return row;
}

/** Rows are numbered as in a spreadsheet. Those above the header and empty ones are skipped. */
export function parseCsv(text: string): FileContent {
  const records = parseRecords(text, findDelimiter(text));
  const headerIndex = records.findIndex(isHeader);
  const headerCells = records[headerIndex];
  if (!headerCells) throw createMissingHeaderError();

  const header = headerCells.slice(0, headerCells.findLastIndex(Boolean) + 1);
  const fields = header.map(findField);
  assertFieldsAreValid(fields);

  const rows = records.flatMap((cells, index) => {
    const isRepeatedHeader = header.every((name, columnIndex) => cells[columnIndex] === name);
    if (index < headerIndex || isRepeatedHeader || cells.every(isBlank)) return [];
    return buildRow(cells, header, fields, index + 1);
  });
  const ignoredNames = header.flatMap((name, index) =>
    fields[index] ? [] : name || `column ${index + 1}`,
  );
  return { rows, ignoredNames };
}
