import { fileTypeFromBuffer } from 'file-type';
import { BusinessRuleError } from '../../../errors.ts';
import { decodeText } from '../../../spreadsheets/read-tables.ts';
import { hasAikenOptions, readAikenQuestions } from './aiken.ts';
import { readQuestionSheet } from './question-sheet.ts';
import { validateQuestions, type QuestionImport } from './validate-questions.ts';

/** The content decides the format: a spreadsheet has a header row, and Aiken text has none. */
export async function importQuestions(bytes: Buffer): Promise<QuestionImport> {
  try {
    return validateQuestions(await readQuestionSheet(bytes), 'Row');
  } catch (error) {
    const hasNoHeader = error instanceof BusinessRuleError && error.code === 'missing_columns';
    if (hasNoHeader && (await isAikenText(bytes))) {
      return validateQuestions(readAikenQuestions(decodeText(bytes)), 'Line');
    }
    throw error;
  }
}

async function isAikenText(bytes: Buffer): Promise<boolean> {
  const fileType = await fileTypeFromBuffer(bytes);
  return fileType?.ext !== 'xlsx' && hasAikenOptions(decodeText(bytes));
}
