import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z } from 'zod';
import { PAISE_PER_RUPEE } from '../formats/money.ts';

// date-fns puts a two-digit year within 50 years of this date, so from 2000 to 2099.
const REFERENCE_DATE = new Date(2050, 0, 1);
const DAY_FIRST_PATTERNS = ['d M yy', 'd M yyyy', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const TIME_PATTERNS = ['H:mm', 'H:mm:ss', 'h:mma', 'h:mm:ssa', 'ha'];

const BOOLEAN_WORDS = new Map([
  ...['yes', 'y', 'true', '1'].map((word) => [word, true] as const),
  ...['no', 'n', 'false', '0'].map((word) => [word, false] as const),
]);

/** `parseText` returns undefined for text that it cannot read, which is reported with `advice`. */
export function createCellSchema<Value>(
  parseText: (text: string) => Value | undefined,
  advice: string,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value === undefined) {
      context.addIssue(
        text === '' ? 'Fill this in' : `Cannot read "${text.slice(0, 60)}". ${advice}`,
      );
      return z.NEVER;
    }
    return value;
  });
}

/** Reads an empty cell as null. */
export function allowEmptyCell<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

function reformatDateText(
  text: string,
  patterns: string[],
  outputPattern: string,
): string | undefined {
  const date = patterns.map((pattern) => parse(text, pattern, REFERENCE_DATE)).find(isValid);
  return date && format(date, outputPattern);
}

function parseDate(text: string): string | undefined {
  const parts = text
    .replace(/[ T]0?0:00(:00)?$/, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ');
  return reformatDateText(
    parts,
    /^\d{4} /.test(parts) ? ['yyyy M d'] : DAY_FIRST_PATTERNS,
    'yyyy-MM-dd',
  );
}

function parseTime(text: string): string | undefined {
  return reformatDateText(
    text.replace(/\s|IST$/gi, '').replace(/(?<=\d)\.(?=\d)/, ':'),
    TIME_PATTERNS,
    'HH:mm',
  );
}

// `1.250` and `12,50` are refused: their meaning depends on the writer's locale.
function parseNumber(text: string): number | undefined {
  const isNumber = /^(\d{1,9}|\d{1,3}([,\s]\d{2,3}){0,2}[,\s]\d{3})(\.\d{1,2})?$/.test(text);
  return isNumber ? Number(text.replace(/[,\s]/g, '')) : undefined;
}

function parseWholeNumber(text: string): number | undefined {
  const value = parseNumber(text);
  return Number.isInteger(value) ? value : undefined;
}

function parseRupees(text: string): number | undefined {
  const rupees = parseNumber(text.replace(/^(₹|Rs\.?|INR)|(\/-|₹|INR)$/gi, '').trim());
  return rupees === undefined ? undefined : Math.round(rupees * PAISE_PER_RUPEE);
}

export const dateCellSchema = createCellSchema(
  parseDate,
  'Write the day first, as in 05/03/2027 or 5-Mar-27.',
);
export const timeCellSchema = createCellSchema(parseTime, 'Write a time such as 08:30 or 2:00 pm.');
export const wholeNumberCellSchema = createCellSchema(parseWholeNumber, 'Write a whole number.');

/** Yields paise. */
export const rupeesCellSchema = createCellSchema(
  parseRupees,
  'Write rupees, as in 5000 or ₹1,25,000.',
);

export const booleanCellSchema = createCellSchema(
  (text) => BOOLEAN_WORDS.get(text.toLowerCase()),
  'Write Yes or No.',
);

export const listCellSchema = z.string().transform((text) =>
  text
    .split(/[|,;\n]/)
    .map((item) => item.trim())
    .filter(Boolean),
);
