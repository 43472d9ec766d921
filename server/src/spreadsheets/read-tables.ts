import { parse as parseCsv } from 'csv-parse/sync';
import { fileTypeFromBuffer } from 'file-type';
import { UnsupportedFileError } from '../errors.ts';
import type { NumberFormatter } from './number-cells.ts';
import { readWorkbook } from './read-workbook.ts';

const CSV_DELIMITERS = [',', ';', '\t', '|'];

export interface Table {
  rows: string[][];
  hasUnclosedQuote: boolean;
}

/** One table for each sheet of an .xlsx file, or for each possible delimiter of a CSV file. */
export async function readCandidateTables(
  bytes: Buffer,
  formatNumber: NumberFormatter,
): Promise<Table[]> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (fileType?.ext === 'xlsx' || fileType?.ext === 'zip') {
    const sheets = await readWorkbook(bytes, formatNumber);
    return sheets.map((rows) => ({ rows: rows.map(normalizeRow), hasUnclosedQuote: false }));
  }
  const text = decodeText(bytes);
  return CSV_DELIMITERS.map((delimiter) => readDelimitedText(text, delimiter));
}

/** Decodes UTF-8, without its byte-order mark and with `\n` line endings. */
export function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new UnsupportedFileError('This file is not UTF-8 text. Save it as .xlsx or "CSV UTF-8".');
  }
}

function readDelimitedText(text: string, delimiter: string): Table {
  let hasUnclosedQuote = false;
  const rows: string[][] = parseCsv(text, {
    delimiter,
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    // With the two options above, an unclosed quote is the only remaining error.
    skip_records_with_error: true,
    on_skip: () => {
      hasUnclosedQuote = true;
    },
  });
  return { rows: rows.map(normalizeRow), hasUnclosedQuote };
}

function normalizeRow(row: string[]): string[] {
  return row.map((cell) => cell.normalize('NFC').trim());
}
