import { expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readSpreadsheet } from '../../src/spreadsheets/read-spreadsheet.ts';
import { writeSpreadsheet } from '../../src/spreadsheets/write-spreadsheet.ts';

const COLUMNS = {
  code: { headings: ['Code'], isRequired: true },
  name: { headings: ['Course name'], isRequired: true },
};

async function readCells(content) {
  const rows = await readSpreadsheet(Buffer.from(content), COLUMNS);
  return rows.map((row) => row.cells);
}

it.each([
  ['commas', 'Code,Course name\nBST,"Safety, basic"\n'],
  ['semicolons', 'Code;Course name\nBST;Safety, basic\n'],
  ['tabs', 'Code\tCourse name\nBST\tSafety, basic\n'],
  ['a byte-order mark', '\uFEFFCode,Course name\nBST,"Safety, basic"'],
  ['CRLF', 'Code,Course name\r\nBST,"Safety, basic"\r\n'],
  ['other letter case', 'CODE,course_name\nBST,"Safety, basic"'],
  ['another column order', 'Course name,Notes,Code\n"Safety, basic",,BST'],
  ['empty rows', '\nCode,Course name\n,\n\nBST,"Safety, basic"\n\n'],
  ['a title row', 'Courses for 2027\nCode,Course name\nBST,"Safety, basic"'],
  ['spaces after the separator', 'Code, Course name\nBST, "Safety, basic"'],
])('reads a CSV file with %s', async (_name, content) => {
  expect(await readCells(content)).toEqual([{ code: 'BST', name: 'Safety, basic' }]);
});

it('numbers rows as the spreadsheet program does', async () => {
  const rows = await readSpreadsheet(Buffer.from('Title\nCode,Course name\n\nBST,Safety'), COLUMNS);

  expect(rows).toMatchObject([{ rowNumber: 4 }]);
});

it.each([
  ['Code\nBST', 'no column headed "Course name"'],
  ['Code,Code,Course name\nA,B,C', 'two columns for "Code"'],
  ['Code,Course name\nBST,Safety, basic', 'Row 2 has more cells than the header'],
  ['Code,Course name\nBST,"Safety\nAFF,Fire', 'Row 2 opens a quotation mark'],
  [Buffer.from('Code,Course name\nBST,Zoë', 'latin1'), 'not UTF-8'],
])('names the cause when it refuses %j', async (content, expectedMessage) => {
  await expect(readCells(content)).rejects.toThrow(expectedMessage);
});

it('reads a date cell as the date that it shows', async () => {
  const dateCell = { value: new Date('2027-03-05T00:00:00Z'), format: 'dd/mm/yyyy' };
  const content = await writeExcelFile([
    ['Code', 'Course name'],
    ['BST', dateCell],
  ]).toBuffer();

  expect(await readCells(content)).toEqual([{ code: 'BST', name: '2027-03-05' }]);
});

it('keeps phone numbers and formulas as text in an export', async () => {
  const sheet = {
    name: 'Rows',
    headings: ['Code', 'Course name'],
    rows: [['+919123456789', '=SUM(A1)']],
  };

  const { content } = await writeSpreadsheet('export', [sheet]);

  expect(await readCells(content)).toEqual([{ code: '+919123456789', name: '=SUM(A1)' }]);
});
