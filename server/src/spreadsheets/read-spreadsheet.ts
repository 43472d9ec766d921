import { BusinessRuleError } from '../errors.ts';
import { formatStoredNumber, type NumberFormatter } from './number-cells.ts';
import { readCandidateTables, type Table } from './read-tables.ts';

export interface SpreadsheetColumn {
  /** Accepted headings. Letter case, spaces and punctuation are ignored. */
  headings: [string, ...string[]];
  isRequired?: boolean;
}

export interface SpreadsheetRow<Key extends string> {
  /** As the spreadsheet program shows it, starting at 1. */
  rowNumber: number;
  /** Trimmed text. A column absent from the file is undefined. */
  cells: Partial<Record<Key, string>>;
}

/**
 * Reads the rows under the header of an .xlsx or CSV file. The header is the first row that has
 * every required column; title rows above it and empty rows are passed over.
 */
export async function readSpreadsheet<Key extends string>(
  bytes: Buffer,
  columns: Record<Key, SpreadsheetColumn>,
  formatNumber: NumberFormatter = formatStoredNumber,
): Promise<SpreadsheetRow<Key>[]> {
  const required = Object.values<SpreadsheetColumn>(columns).filter((column) => column.isRequired);
  let fewestMissing = required;

  for (const table of await readCandidateTables(bytes, formatNumber)) {
    for (const [rowIndex, row] of table.rows.entries()) {
      const missing = required.filter((column) => findColumnIndexes(row, column).length === 0);
      if (missing.length === 0) {
        return readDataRows(table, rowIndex, columns);
      }
      if (missing.length < fewestMissing.length) {
        fewestMissing = missing;
      }
    }
  }
  const headings = fewestMissing.map((column) => `"${column.headings[0]}"`).join(', ');
  throw new BusinessRuleError('missing_columns', `The file has no column headed ${headings}`);
}

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function findColumnIndexes(row: string[], column: SpreadsheetColumn): number[] {
  const headings = column.headings.map(normalizeHeading);
  return row.flatMap((cell, index) => (headings.includes(normalizeHeading(cell)) ? [index] : []));
}

function mapColumnIndexes<Key extends string>(
  header: string[],
  columns: Record<Key, SpreadsheetColumn>,
): Map<Key, number> {
  const columnIndexes = new Map<Key, number>();
  for (const key in columns) {
    const [index, duplicateIndex] = findColumnIndexes(header, columns[key]);
    if (duplicateIndex !== undefined) {
      throw new BusinessRuleError(
        'duplicate_column',
        `The file has two columns for "${columns[key].headings[0]}". Remove one.`,
      );
    }
    if (index !== undefined) {
      columnIndexes.set(key, index);
    }
  }
  return columnIndexes;
}

function readDataRows<Key extends string>(
  table: Table,
  headerIndex: number,
  columns: Record<Key, SpreadsheetColumn>,
): SpreadsheetRow<Key>[] {
  if (table.hasUnclosedQuote) {
    throw new BusinessRuleError(
      'unclosed_quote',
      `Row ${table.rows.length + 1} opens a quotation mark that is never closed`,
    );
  }
  const header = table.rows[headerIndex] ?? [];
  const columnIndexes = mapColumnIndexes(header, columns);
  const dataRows: SpreadsheetRow<Key>[] = [];

  for (const [rowIndex, row] of table.rows.entries()) {
    if (rowIndex <= headerIndex || row.every((cell) => cell === '')) {
      continue;
    }
    const rowNumber = rowIndex + 1;
    if (row.slice(header.length).some((cell) => cell !== '')) {
      throw new BusinessRuleError(
        'extra_cells',
        `Row ${rowNumber} has more cells than the header. Put quotation marks around text that contains the separator.`,
      );
    }
    const cells: Partial<Record<Key, string>> = {};
    for (const [key, columnIndex] of columnIndexes) {
      cells[key] = row[columnIndex] ?? '';
    }
    dataRows.push({ rowNumber, cells });
  }
  return dataRows;
}
