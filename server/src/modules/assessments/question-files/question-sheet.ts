import type { FileResponse } from '../../../http/route.ts';
import { formatDisplayedNumber } from '../../../spreadsheets/number-cells.ts';
import { readSpreadsheet, type SpreadsheetColumn } from '../../../spreadsheets/read-spreadsheet.ts';
import { writeSpreadsheet } from '../../../spreadsheets/write-spreadsheet.ts';
import { MAX_QUESTION_COUNT, OPTION_LETTERS, type Question } from '../schemas.ts';
import { normalizeText, QUESTION_NUMBER_PATTERN, type RawQuestion } from './validate-questions.ts';

// A seventh option is read so that it is reported instead of dropped.
const READ_LETTERS = [...OPTION_LETTERS, 'G'];

function describeOptionColumn(letter: string, index: number): [string, SpreadsheetColumn] {
  return [
    letter,
    {
      headings: [`Option ${letter}`, letter, `Choice ${letter}`, `Option ${index + 1}`],
      isRequired: index < 2,
    },
  ];
}

const COLUMNS: Record<string, SpreadsheetColumn> = {
  text: { headings: ['Question', 'Questions', 'Question text'], isRequired: true },
  ...Object.fromEntries(READ_LETTERS.map(describeOptionColumn)),
  answer: { headings: ['Answer', 'Ans', 'Correct answer', 'Correct option'], isRequired: true },
};

export async function readQuestionSheet(bytes: Buffer): Promise<RawQuestion[]> {
  const rows = await readSpreadsheet(bytes, COLUMNS, formatDisplayedNumber);
  // A number on only some of the questions is part of their text.
  const isNumbered = rows.every(
    ({ cells }) => !cells.text || QUESTION_NUMBER_PATTERN.test(cells.text),
  );
  return rows.map(({ rowNumber, cells }) => {
    const readCell = (key: string): string => normalizeText(cells[key] ?? '');
    const text = readCell('text');
    const options = READ_LETTERS.map(readCell);
    return {
      row: rowNumber,
      text: isNumbered ? text.replace(QUESTION_NUMBER_PATTERN, '') : text,
      options: options.slice(0, options.findLastIndex((option) => option !== '') + 1),
      answer: readCell('answer'),
    };
  });
}

export function writeQuestionSheet(baseName: string, questions: Question[]): Promise<FileResponse> {
  const headings = ['Question', ...OPTION_LETTERS.map((letter) => `Option ${letter}`), 'Answer'];
  const rows = questions.map(({ text, options, correctIndex }) => [
    text,
    ...OPTION_LETTERS.map((_, index) => options[index] ?? ''),
    OPTION_LETTERS[correctIndex] ?? null,
  ]);
  // Empty text cells keep a spreadsheet program from turning 21% or 1/2 into a number or a date.
  const emptyRows = Array.from({ length: MAX_QUESTION_COUNT - rows.length }, () =>
    headings.map(() => ''),
  );
  return writeSpreadsheet(baseName, [
    { name: 'Questions', headings, rows: [...rows, ...emptyRows] },
  ]);
}
