import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { CommandError } from '../../command.ts';

import type { FileContent } from './fileRows.ts';
import { parseCsv } from './parseCsv.ts';
import { parseJson } from './parseJson.ts';

const MAX_FILE_MEGABYTES = 100;
const MAX_ROW_COUNT = 200_000;

async function readText(filePath: string): Promise<string> {
  try {
    const megabytes = Math.ceil((await stat(filePath)).size / 1_000_000);
    if (megabytes > MAX_FILE_MEGABYTES) {
      throw new CommandError(
        `The file has ${megabytes} MB, and the limit is ${MAX_FILE_MEGABYTES} MB. Split it.`,
      );
    }
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  } catch (error) {
    const { code, syscall, message } = error as NodeJS.ErrnoException;
    if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw new CommandError(
        'The file is not UTF-8 text. Save it as "CSV UTF-8" in a spreadsheet, ' +
          'or with the encoding UTF-8 in a text editor.',
      );
    }
    throw syscall ? new CommandError(`Cannot read the file. ${message}`) : error;
  }
}

/** Reads a `.json` file as JSON and any other as CSV. */
export async function readTrendFile(filePath: string): Promise<FileContent> {
  const text = await readText(filePath);
  const isJson = path.extname(filePath).toLowerCase() === '.json';
  const content = isJson ? parseJson(text) : parseCsv(text);

  const rowCount = content.rows.length;
  if (rowCount === 0) throw new CommandError('The file has no trends.');
  if (rowCount > MAX_ROW_COUNT) {
    throw new CommandError(
      `The file has ${rowCount} rows, and the limit is ${MAX_ROW_COUNT}. Split it.`,
    );
  }
  return content;
}
