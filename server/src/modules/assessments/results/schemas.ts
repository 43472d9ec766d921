import { z } from 'zod';
import { idSchema } from '../../../http/schemas.ts';
import { managedTestSchema } from '../authoring/schemas.ts';
import { gradeSchema } from '../schemas.ts';

export const resultRowSchema = z
  .object({
    userId: idSchema,
    fullName: z.string(),
    indosNo: z.string().nullable(),
    status: z
      .enum(['not_started', 'absent', 'in_progress', 'submitted'])
      .meta({ id: 'ResultStatus' }),
    isSyncedLate: z.boolean(),
    rank: z.int().nullable(),
    ...gradeSchema.shape,
  })
  .meta({ id: 'ResultRow' });

export const testStatisticsSchema = z
  .object({
    test: managedTestSchema,
    candidateCount: z.int(),
    gradedCount: z.int(),
    passedCount: z.int(),
    averagePercent: z.number().nullable(),
    histogram: z.array(z.object({ fromPercent: z.int(), toPercent: z.int(), count: z.int() })),
    correctCounts: z
      .array(z.int())
      .meta({ description: 'For each question, how many graded attempts have it right.' }),
  })
  .meta({ id: 'TestStatistics' });

export type ResultRow = z.infer<typeof resultRowSchema>;
export type TestStatistics = z.infer<typeof testStatisticsSchema>;
