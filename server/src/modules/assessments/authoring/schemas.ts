import { z } from 'zod';
import { createTextSchema, idSchema, instantInputSchema } from '../../../http/schemas.ts';
import { batchSchema } from '../../catalogue/schemas.ts';
import {
  MAX_QUESTION_COUNT,
  QUESTION_LIMIT_MESSAGE,
  questionInputSchema,
  questionSchema,
  testSummarySchema,
} from '../schemas.ts';

export const testInputSchema = z
  .object({
    batchId: idSchema.nullable().default(null),
    olympiadId: idSchema.nullable().default(null),
    title: createTextSchema(150),
    durationMin: z.int().min(1, 'Enter 1 to 600').max(600, 'Enter 1 to 600'),
    passPercent: z.int().min(0, 'Enter 0 to 100').max(100, 'Enter 0 to 100'),
    opensAt: instantInputSchema,
    closesAt: instantInputSchema,
    showAnswers: z.boolean().default(false),
    shuffleQuestions: z.boolean().default(false),
    isDraft: z.boolean().default(false),
    questions: z.array(questionInputSchema).max(MAX_QUESTION_COUNT, QUESTION_LIMIT_MESSAGE),
  })
  .refine((test) => (test.batchId === null) !== (test.olympiadId === null), {
    path: ['batchId'],
    error: 'Choose either a batch or an Olympiad',
  })
  .refine((test) => test.closesAt > test.opensAt, {
    path: ['closesAt'],
    error: 'The test must close after it opens',
  })
  .refine((test) => test.isDraft || test.questions.length > 0, {
    path: ['questions'],
    error: 'Add at least one question',
  })
  .meta({ id: 'TestInput' });

const managedTestSummarySchema = z
  .object({
    ...testSummarySchema.shape,
    isDraft: z.boolean(),
    resultsPublished: z.boolean(),
    state: z.enum(['draft', 'scheduled', 'open', 'closed']).meta({ id: 'ManagedTestState' }),
    attemptCount: z.int(),
  })
  .meta({ id: 'ManagedTestSummary' });

export const managedTestSchema = z
  .object({
    ...managedTestSummarySchema.shape,
    shuffleQuestions: z.boolean(),
    questions: z.array(questionSchema),
  })
  .meta({ id: 'ManagedTest' });

export const facultyBatchSchema = batchSchema
  .pick({
    id: true,
    courseCode: true,
    courseName: true,
    startDate: true,
    endDate: true,
    seatsTaken: true,
  })
  .meta({ id: 'FacultyBatch' });

export const facultyBatchDetailSchema = z
  .object({
    ...facultyBatchSchema.shape,
    students: z.array(
      z.object({ id: idSchema, fullName: z.string(), indosNo: z.string().nullable() }),
    ),
    tests: z.array(managedTestSummarySchema),
  })
  .meta({ id: 'FacultyBatchDetail' });

export type TestInput = z.output<typeof testInputSchema>;
export type ManagedTestSummary = z.infer<typeof managedTestSummarySchema>;
export type ManagedTest = z.infer<typeof managedTestSchema>;
export type FacultyBatchDetail = z.infer<typeof facultyBatchDetailSchema>;
