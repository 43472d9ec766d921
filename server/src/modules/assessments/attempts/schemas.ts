import { z } from 'zod';
import { idSchema, instantSchema } from '../../../http/schemas.ts';
import {
  gradeSchema,
  MAX_QUESTION_COUNT,
  optionIndexSchema,
  questionContentSchema,
  questionSchema,
  testSummarySchema,
} from '../schemas.ts';

export const answersInputSchema = z
  .object({
    answers: z.array(optionIndexSchema.nullable()).max(MAX_QUESTION_COUNT),
    revision: z.int32().min(0),
    shouldMerge: z.boolean().default(false).meta({
      description:
        'Fills the blanks of the higher revision from the lower one, so that answers given on two phones are all kept.',
    }),
  })
  .meta({ id: 'AnswersInput' });

export const attemptSummarySchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  deadlineAt: instantSchema,
  submittedAt: instantSchema.nullable(),
  isClosedByServer: z.boolean(),
  serverTime: instantSchema,
  ...gradeSchema.shape,
});

export const attemptSchema = z
  .object({
    ...attemptSummarySchema.shape,
    testId: idSchema,
    userId: idSchema,
    acceptsUntil: instantSchema,
    answers: z.array(z.int().nullable()),
    revision: z.int(),
  })
  .meta({ id: 'Attempt' });

export const startedAttemptSchema = z
  .object({
    ...attemptSchema.shape,
    questions: z.array(z.object({ ...questionContentSchema.shape, questionIndex: z.int() })),
  })
  .meta({ id: 'StartedAttempt' });

export const studentTestSchema = z
  .object({
    ...testSummarySchema.shape,
    courseCode: z.string().nullable(),
    state: z
      .enum(['upcoming', 'open', 'in_progress', 'submitted', 'missed'])
      .meta({ id: 'StudentTestState' }),
    attempt: attemptSummarySchema.nullable(),
  })
  .meta({ id: 'StudentTest' });

const reviewedQuestionSchema = z
  .object({ ...questionSchema.shape, answer: z.int().nullable() })
  .meta({ id: 'ReviewedQuestion' });

export const studentTestDetailSchema = z
  .object({
    ...studentTestSchema.shape,
    review: z
      .array(reviewedQuestionSchema)
      .meta({ description: 'Empty unless the key may be shown.' }),
  })
  .meta({ id: 'StudentTestDetail' });

export type AnswersInput = z.output<typeof answersInputSchema>;
export type AttemptView = z.infer<typeof attemptSchema>;
export type StartedAttempt = z.infer<typeof startedAttemptSchema>;
export type StudentTest = z.infer<typeof studentTestSchema>;
export type StudentTestDetail = z.infer<typeof studentTestDetailSchema>;
