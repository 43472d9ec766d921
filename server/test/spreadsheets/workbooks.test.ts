import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { importQuestions } from '../../src/modules/assessments/question-files/import-questions.ts';
import { convertWorkbook } from '../../src/spreadsheets/convert-workbook.ts';
import { formatStoredNumber } from '../../src/spreadsheets/number-cells.ts';
import { readWorkbook } from '../../src/spreadsheets/read-workbook.ts';

const MARCH_FIFTH = new Date('2027-03-05T00:00:00Z');

async function readStoredRows(rows) {
  const [sheet] = await readWorkbook(await writeExcelFile(rows).toBuffer(), formatStoredNumber);
  return sheet;
}

it.each([
  ['21%', { value: 0.21, format: '0%' }],
  ['20.9%', { value: 0.209, format: '0.0%' }],
  ['1/2', { value: 0.5, format: '# ?/?' }],
  ['1 3/4', { value: 1.75, format: '# ??/??' }],
  ['2.50', { value: 2.5, format: '0.00' }],
  ['1,852', { value: 1852, format: '#,##0' }],
  ['045°', { value: 45, format: '000"°"' }],
  ['3.00E+08', { value: 300_000_000, format: '0.00E+00' }],
  ['0.3', { value: 0.1 + 0.2 }],
  ['419001234567', { value: 419_001_234_567 }],
  ['TRUE', { value: true }],
  ['FALSE', { value: false }],
  ['0', { value: 0 }],
  ['6:00 PM', { value: 0.75, format: 'h:mm AM/PM' }],
  ['Mar-27', { value: MARCH_FIFTH, format: 'mmm-yy' }],
  ['05/03/2027', { value: MARCH_FIFTH, format: 'm/d/yy' }],
])('imports an option that shows %s as that text', async (expectedText, cell) => {
  const content = await writeExcelFile([
    ['Question', 'Option A', 'Option B', 'Answer'],
    ['Which value?', cell, 'None', 'A'],
  ]).toBuffer();

  const { questions } = await importQuestions(content);

  expect(questions).toMatchObject([{ options: [expectedText, 'None'] }]);
});

it.each([
  ['an amount without its rounding', { value: 4999.5, format: '"₹"#,##0' }, '4999.5'],
  ['a percentage with its sign', { value: 0.25, format: '0%' }, '25%'],
  ['a time in 24 hours', { value: 14.5 / 24, format: 'h:mm AM/PM' }, '14:30'],
  ['a month-first date as that date', { value: MARCH_FIFTH, format: 'mm/dd/yyyy' }, '2027-03-05'],
])('reads %s for the catalogue', async (_name, cell, expectedText) => {
  expect(await readStoredRows([[cell]])).toEqual([[expectedText]]);
});

it.each([
  ['10', 'superscript', '-8', '10⁻⁸'],
  ['CO', 'subscript', '2', 'CO₂'],
  ['1', 'superscript', 'st', '1st'],
])('reads %s followed by the %s %s as %s', async (base, position, script, expectedText) => {
  const entries = unzipSync(await writeExcelFile([['placeholder']]).toBuffer());
  const runs = `<r><t>${base}</t></r><r><rPr><vertAlign val="${position}"/><sz val="11"/></rPr><t>${script}</t></r>`;
  entries['xl/sharedStrings.xml'] = strToU8(
    strFromU8(entries['xl/sharedStrings.xml']).replace('<t>placeholder</t>', runs),
  );

  const sheets = await readWorkbook(Buffer.from(zipSync(entries)), formatStoredNumber);

  expect(sheets).toEqual([[[expectedText]]]);
});

it('counts a date from 1904 when the workbook does', () => {
  expect(formatStoredNumber({ value: 1, numberFormat: 'd-mmm', epoch: 1904 })).toBe('1904-01-02');
});

it('refuses a small file that unpacks to more than 10 MB', async () => {
  const rows = Array.from({ length: 400 }, (_, index) => [`${index}${'x'.repeat(30_000)}`]);

  await expect(readStoredRows(rows)).rejects.toThrow('too large to read');
});

it('refuses a workbook that is not converted within the timeout', async () => {
  const content = await writeExcelFile([['Code']]).toBuffer();

  await expect(convertWorkbook(content, 1)).rejects.toThrow('too large to read');
});

it('names a cell beyond the last readable row', async () => {
  const rows = [...Array.from({ length: 10_000 }, () => [null]), ['Stray note']];

  await expect(readStoredRows(rows)).rejects.toThrow('reaches cell A10001');
});

it('refuses a truncated workbook', async () => {
  const content = await writeExcelFile([['Code']]).toBuffer();

  await expect(readWorkbook(content.subarray(0, 900), formatStoredNumber)).rejects.toThrow(
    'not a readable .xlsx workbook',
  );
});
