import { fileTypeFromBuffer } from 'file-type';
import { BusinessRuleError } from '../../../errors.ts';
import { formatDisplayedNumber } from '../../../spreadsheets/number-cells.ts';
import { decodeText, readCandidateTables } from '../../../spreadsheets/read-tables.ts';
import { hasAikenOptions, readAikenQuestions } from './aiken.ts';
import { readQuestionSheet } from './question-sheet.ts';
import { validateQuestions, type QuestionImport } from './validate-questions.ts';

const QUESTION_HEADING_PATTERN = /^question(s| text)?$/i;

/** The content decides the format: a spreadsheet has a header row, and Aiken text has none. */
export async function importQuestions(bytes: Buffer): Promise<QuestionImport> {
  const isWorkbook = (await fileTypeFromBuffer(bytes))?.ext === 'xlsx';
  if (isWorkbook) {
    await assertOneQuestionSheet(bytes);
  }
  try {
    return validateQuestions(await readQuestionSheet(bytes), 'Row');
  } catch (error) {
    const hasNoHeader = error instanceof BusinessRuleError && error.code === 'missing_columns';
    if (hasNoHeader && !isWorkbook && hasAikenOptions(decodeText(bytes))) {
      return validateQuestions(readAikenQuestions(decodeText(bytes)), 'Line');
    }
    throw error;
  }
}

// `readSpreadsheet` reads the first matching sheet, which would drop the others unnoticed.
async function assertOneQuestionSheet(bytes: Buffer): Promise<void> {
  const questionSheets = (await readCandidateTables(bytes, formatDisplayedNumber)).filter(
    ({ rows }) => rows.flat().some((cell) => QUESTION_HEADING_PATTERN.test(cell)),
  );
  if (questionSheets.length > 1) {
    throw new BusinessRuleError(
      'several_sheets',
      `This workbook has ${questionSheets.length} sheets of questions. Put them on one sheet.`,
    );
  }
}
