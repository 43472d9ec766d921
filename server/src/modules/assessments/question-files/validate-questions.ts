import { z } from 'zod';
import { BusinessRuleError } from '../../../errors.ts';
import {
  MAX_QUESTION_COUNT,
  OPTION_LETTERS,
  QUESTION_LIMIT_MESSAGE,
  questionInputSchema,
  questionSchema,
  type Question,
} from '../schemas.ts';

/** `1.`, `(1)`, `Q1:` or `Question 1`, but not the start of `1.5 miles`. */
export const QUESTION_NUMBER_PATTERN =
  /^(?:q(?:uestion)?\.? ?\d+(?:\s*[.):-](?!\d)|\s|$)|\(?\d+[.)](?!\d))\s*/i;
const ANSWER_LETTER_PATTERN = /^(?:option\s*)?\(?([a-z])(?:[.)]+\s*(.*))?$/is;

export const questionImportSchema = z
  .object({
    questions: z.array(questionSchema),
    errors: z.array(z.object({ row: z.int(), message: z.string() })),
  })
  .meta({ id: 'QuestionImport' });

export type QuestionImport = z.infer<typeof questionImportSchema>;

/** A question as the file spells it. */
export interface RawQuestion {
  /** The spreadsheet row or text line on which it starts. */
  row: number;
  text: string;
  options: string[];
  answer: string;
  /** A fault that the file's reader has already found. */
  layoutError?: string;
}

/** Copied text brings no-break spaces, which keep a line from wrapping, and control characters. */
export function normalizeText(text: string): string {
  return text.replace(/\p{Zs}/gu, ' ').replace(/(?!\s)\p{Cc}/gu, '');
}

export function toOptionIndex(letter: string): number {
  return letter.toUpperCase().charCodeAt(0) - 'A'.charCodeAt(0);
}

/** Every raw question becomes either a question or an error. */
export function validateQuestions(
  rawQuestions: RawQuestion[],
  rowLabel: 'Row' | 'Line',
): QuestionImport {
  if (rawQuestions.length === 0) {
    throw new BusinessRuleError('no_questions', 'We found no questions to import');
  }
  if (rawQuestions.length > MAX_QUESTION_COUNT) {
    throw new BusinessRuleError('too_many_questions', QUESTION_LIMIT_MESSAGE);
  }
  const result: QuestionImport = { questions: [], errors: [] };
  for (const rawQuestion of rawQuestions) {
    const parsed = parseQuestion(rawQuestion);
    if ('error' in parsed) {
      const { row } = rawQuestion;
      result.errors.push({ row, message: `${rowLabel} ${row}: ${parsed.error}` });
    } else {
      result.questions.push(parsed);
    }
  }
  return result;
}

function parseQuestion({
  text,
  options,
  answer,
  layoutError,
}: RawQuestion): Question | { error: string } {
  if (layoutError) {
    return { error: layoutError };
  }
  if (options.length < 2) {
    return { error: 'Give at least 2 options, each in its own cell or on its own line' };
  }
  if (answer === '') {
    return { error: 'The answer is missing' };
  }
  const correctIndex = findCorrectIndex(answer, options);
  if (correctIndex === undefined) {
    return { error: `The answer "${answer.slice(0, 40)}" is not the letter of one of the options` };
  }
  const parsed = questionInputSchema.safeParse({ text, options, correctIndex });
  return parsed.success
    ? parsed.data
    : { error: parsed.error.issues.map(describeIssue).join('. ') };
}

/** Reads `B`, `(b)`, `Option B`, or `B. Foam` when option B is "Foam". */
function findCorrectIndex(answer: string, options: string[]): number | undefined {
  const [, letter, optionText] = ANSWER_LETTER_PATTERN.exec(answer) ?? [];
  if (!letter) {
    return undefined;
  }
  const index = toOptionIndex(letter);
  const option = options[index];
  const isMatch =
    option !== undefined && (!optionText || optionText.toLowerCase() === option.toLowerCase());
  return isMatch ? index : undefined;
}

function describeIssue({ path: [field, optionIndex], message }: z.core.$ZodIssue): string {
  if (typeof optionIndex === 'number') {
    return `${message} (Option ${OPTION_LETTERS[optionIndex] ?? optionIndex + 1})`;
  }
  return field === 'text' ? `${message} (Question)` : message;
}
