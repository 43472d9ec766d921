import { z } from 'zod';
import {
  createPrintableTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { attemptSummarySchema } from '../assessments/attempts/schemas.ts';
import { testSummarySchema } from '../assessments/schemas.ts';
import { batchInputSchema } from '../catalogue/schemas.ts';

export const olympiadInputSchema = z
  .object({
    edition: createPrintableTextSchema(80),
    fee: batchInputSchema.shape.fee,
    regOpens: instantInputSchema,
    regCloses: instantInputSchema,
  })
  .refine((olympiad) => olympiad.regCloses > olympiad.regOpens, {
    path: ['regCloses'],
    error: 'Registration must close after it opens',
  })
  .meta({ id: 'OlympiadInput' });

export const editionSchema = z.object({
  id: idSchema,
  edition: z.string(),
  fee: z.int(),
  regOpens: instantSchema,
  regCloses: instantSchema,
  testId: idSchema.nullable(),
  test: testSummarySchema.nullable().meta({ description: 'Null until the paper is scheduled.' }),
  resultsPublished: z.boolean(),
  phase: z
    .enum(['announced', 'registration', 'awaiting_test', 'live', 'awaiting_results', 'results'])
    .meta({ id: 'OlympiadPhase' }),
  isRegistrationOpen: z.boolean().meta({ description: 'Registration can overlap the live phase.' }),
});

export const olympiadSchema = z
  .object({
    ...editionSchema.shape,
    entry: z
      .object({
        id: idSchema,
        rank: z.int().nullable(),
        certPdfPath: z.string().nullable(),
        attempt: attemptSummarySchema.nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'Olympiad' });

export const managedOlympiadSchema = z
  .object({ ...editionSchema.shape, entryCount: z.int() })
  .meta({ id: 'ManagedOlympiad' });

export type OlympiadInput = z.output<typeof olympiadInputSchema>;
export type Edition = z.infer<typeof editionSchema>;
export type OlympiadView = z.infer<typeof olympiadSchema>;
export type ManagedOlympiad = z.infer<typeof managedOlympiadSchema>;
