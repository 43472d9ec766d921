import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';

export const MAX_QUESTION_COUNT = 1000;
export const QUESTION_LIMIT_MESSAGE = 'A test can have at most 1,000 questions';
export const OPTION_LETTERS = ['A', 'B', 'C', 'D', 'E', 'F'];

export const testParamsSchema = z.object({ testId: idSchema });

export const optionIndexSchema = z
  .int()
  .min(0)
  .max(OPTION_LETTERS.length - 1);

export const questionInputSchema = z
  .object({
    text: createTextSchema(2000),
    options: z
      .array(createTextSchema(500))
      .min(2, 'Give at least 2 options')
      .max(OPTION_LETTERS.length, `Give at most ${OPTION_LETTERS.length} options`),
    correctIndex: optionIndexSchema,
  })
  .refine((question) => question.correctIndex < question.options.length, {
    path: ['correctIndex'],
    error: 'The correct answer must be one of the options',
  });

export const questionContentSchema = z.object({ text: z.string(), options: z.array(z.string()) });

export const questionSchema = z
  .object({ ...questionContentSchema.shape, correctIndex: z.int() })
  .meta({ id: 'Question' });

export const testSummarySchema = z.object({
  id: idSchema,
  batchId: idSchema.nullable(),
  olympiadId: idSchema.nullable(),
  title: z.string(),
  durationMin: z.int(),
  passPercent: z.int(),
  questionCount: z.int(),
  opensAt: instantSchema,
  closesAt: instantSchema,
  showAnswers: z.boolean(),
});

/** All null until the attempt is final and its score may be shown. */
export const gradeSchema = z.object({
  correctCount: z.int().nullable(),
  scorePercent: z.number().nullable(),
  passed: z.boolean().nullable(),
});

export type QuestionContent = z.infer<typeof questionContentSchema>;
export type Question = z.infer<typeof questionSchema>;
export type TestSummary = z.infer<typeof testSummarySchema>;
export type Grade = z.infer<typeof gradeSchema>;
