import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { FileResponse } from '../http/route.ts';

export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 60;

type CellValue = string | number | null;

export interface Sheet {
  name: string;
  headings: string[];
  rows: CellValue[][];
}

/** Strings become text cells, so `+91…` and `=…` are never read as numbers or formulas. */
export async function writeSpreadsheet(baseName: string, sheets: Sheet[]): Promise<FileResponse> {
  const workbook = sheets.map(({ name, headings, rows }) => ({
    sheet: name,
    stickyRowsCount: 1,
    columns: headings.map((_, index) => ({ width: measureColumn([headings, ...rows], index) })),
    data: [
      headings.map((value): Cell => ({ value, fontWeight: 'bold' })),
      ...rows.map((row) => row.map(toCell)),
    ],
  }));
  const content = await writeExcelFile(workbook).toBuffer();
  return { contentType: XLSX_MEDIA_TYPE, fileName: `${baseName}.xlsx`, content };
}

function toCell(value: CellValue): Cell {
  return typeof value === 'string' ? { value, type: String, format: '@' } : value;
}

function measureColumn(rows: CellValue[][], columnIndex: number): number {
  const width = rows.reduce(
    (widest, row) => Math.max(widest, String(row[columnIndex] ?? '').length + 2),
    MIN_COLUMN_WIDTH,
  );
  return Math.min(width, MAX_COLUMN_WIDTH);
}
