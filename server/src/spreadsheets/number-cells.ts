import { format, isDateFormat, isPercentFormat, isValidFormat } from 'numfmt';
import { UnsupportedFileError } from '../errors.ts';

const DAYS_FROM_1900_TO_1904 = 1462;

// A spreadsheet program shows these two built-in formats in the reader's own date order.
const DAY_FIRST_FORMATS = new Map([
  ['m/d/yy', 'dd/mm/yyyy'],
  ['m/d/yy h:mm', 'dd/mm/yyyy h:mm'],
]);

export interface NumberCell {
  value: number;
  numberFormat: string;
  /** The year from which the workbook counts the days of a date. */
  epoch: number;
}

export type NumberFormatter = (cell: NumberCell) => string;

function formatWithPattern(pattern: string, { value, epoch }: NumberCell): string {
  if (!isValidFormat(pattern)) {
    throw new UnsupportedFileError(
      `Cannot read the cell format "${pattern}". Save the sheet as "CSV UTF-8".`,
    );
  }
  const hasCalendarDate = isDateFormat(pattern) && /[dy]|mmm/i.test(pattern);
  const offset = hasCalendarDate && epoch === 1904 ? DAYS_FROM_1900_TO_1904 : 0;
  // Formats pad with spaces to align a column.
  return format(pattern, value + offset).replace(/ +/g, ' ');
}

/** The text that the spreadsheet program shows, such as `21%`, `1/2` or `2.50`. */
export function formatDisplayedNumber(cell: NumberCell): string {
  const pattern = DAY_FIRST_FORMATS.get(cell.numberFormat) ?? cell.numberFormat;
  return pattern === 'General' ? formatUnroundedNumber(cell) : formatWithPattern(pattern, cell);
}

/** Text for cell-schemas.ts: a date is YYYY-MM-DD, a time is HH:mm, and a number is unrounded. */
export function formatStoredNumber(cell: NumberCell): string {
  if (isDateFormat(cell.numberFormat)) {
    const isTimeOfDay = cell.value < 1;
    return formatWithPattern(isTimeOfDay ? 'hh:mm' : 'yyyy-mm-dd', cell);
  }
  // 25% is stored as 0.25, which would pass for an amount.
  return isPercentFormat(cell.numberFormat)
    ? formatDisplayedNumber(cell)
    : formatUnroundedNumber(cell);
}

// Spreadsheet programs keep 15 digits; any further ones are floating-point error.
function formatUnroundedNumber({ value }: NumberCell): string {
  return String(Number(value.toPrecision(15)));
}
