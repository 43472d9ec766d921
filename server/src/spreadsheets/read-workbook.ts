import type { Workbook } from '@borgar/xlsx-convert';
import { PayloadTooLargeError } from '../errors.ts';
import { convertWorkbook, TOO_LARGE_MESSAGE } from './convert-workbook.ts';
import type { NumberFormatter } from './number-cells.ts';

const MAX_ROW_COUNT = 10_000;
const MAX_COLUMN_COUNT = 200;

type Worksheet = Workbook['sheets'][number];
type Cell = Worksheet['cells'][string];

/** Returns the rows of each sheet of an .xlsx file. All rows of a sheet have the same length. */
export async function readWorkbook(
  bytes: Buffer,
  formatNumber: NumberFormatter,
): Promise<string[][][]> {
  const workbook = await convertWorkbook(bytes);
  const epoch = workbook.calculationProperties?.epoch ?? 1900;

  function formatCell({ v: value, s: styleIndex = 0 }: Cell): string {
    if (typeof value === 'number') {
      const numberFormat = workbook.styles?.[styleIndex]?.numberFormat ?? 'General';
      return formatNumber({ value, numberFormat, epoch });
    }
    return typeof value === 'boolean' ? String(value).toUpperCase() : (value ?? '');
  }

  return workbook.sheets.map((sheet) => readRows(sheet, formatCell));
}

/** `B3` is row 3, column 2. */
function parseAddress(address: string): { rowNumber: number; columnNumber: number } {
  const letters = address.replace(/\d/g, '');
  return {
    rowNumber: Number(address.slice(letters.length)),
    columnNumber: [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
  };
}

function readRows(sheet: Worksheet, formatCell: (cell: Cell) => string): string[][] {
  const sparseRows: (string[] | undefined)[] = [];
  let columnCount = 0;
  for (const [address, cell] of Object.entries(sheet.cells)) {
    const text = formatCell(cell);
    if (text === '') {
      continue;
    }
    const { rowNumber, columnNumber } = parseAddress(address);
    if (rowNumber > MAX_ROW_COUNT || columnNumber > MAX_COLUMN_COUNT) {
      throw new PayloadTooLargeError(`A sheet reaches cell ${address}. ${TOO_LARGE_MESSAGE}`);
    }
    const row = (sparseRows[rowNumber - 1] ??= []);
    row[columnNumber - 1] = text;
    columnCount = Math.max(columnCount, columnNumber);
  }
  return Array.from(sparseRows, (row) =>
    Array.from({ length: columnCount }, (_, columnIndex) => row?.[columnIndex] ?? ''),
  );
}
