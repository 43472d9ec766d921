import { parse as parseCsv } from 'csv-parse/sync';
import { fileTypeFromBuffer } from 'file-type';
import readExcelFile from 'read-excel-file/node';
import { UnsupportedFileError } from '../errors.ts';

const CSV_DELIMITERS = [',', ';', '\t', '|'];

export interface Table {
  rows: string[][];
  hasUnclosedQuote: boolean;
}

/** One table for each sheet of an .xlsx file, or for each possible delimiter of a CSV file. */
export async function readCandidateTables(bytes: Buffer): Promise<Table[]> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (fileType?.ext === 'xlsx' || fileType?.ext === 'zip') {
    return readSheets(bytes);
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
  return { rows: rows.map((row) => row.map(formatCell)), hasUnclosedQuote };
}

async function readSheets(bytes: Buffer): Promise<Table[]> {
  const sheets = await readExcelFile(bytes).catch(() => {
    throw new UnsupportedFileError('This file is not a readable .xlsx workbook. Save it again.');
  });
  return sheets.map((sheet) => ({
    rows: sheet.data.map((row) => row.map(formatCell)),
    hasUnclosedQuote: false,
  }));
}

function formatCell(cell: unknown): string {
  if (!(cell instanceof Date)) {
    return String(cell ?? '')
      .normalize('NFC')
      .trim();
  }
  // A spreadsheet stores a time of day as a date before 1900.
  const isTimeOfDay = cell.getUTCFullYear() < 1900;
  return isTimeOfDay ? cell.toISOString().slice(11, 16) : cell.toISOString().slice(0, 10);
}
