import { z } from 'zod';
import { idSchema, pageQuerySchema } from '../../http/schemas.ts';
import { batchSchema } from '../catalogue/schemas.ts';

export const batchActionSchema = z
  .enum(['close', 'reopen', 'complete'])
  .meta({ id: 'BatchAction' });

export const managedBatchSchema = z
  .object({
    ...batchSchema.shape,
    joiningInstructions: z.string().nullable(),
    faculty: z.array(z.object({ id: idSchema, fullName: z.string() })),
    isCourseActive: z.boolean(),
    isEditable: z.boolean(),
    allowedActions: z.array(batchActionSchema),
  })
  .meta({ id: 'ManagedBatch' });

export const batchFilterSchema = pageQuerySchema.extend({
  stage: z
    .enum(['upcoming', 'started', 'finished'])
    .meta({ id: 'BatchStage', description: '`finished` is completed or cancelled.' })
    .optional(),
  courseId: idSchema.optional(),
});

export type BatchAction = z.infer<typeof batchActionSchema>;
export type ManagedBatch = z.infer<typeof managedBatchSchema>;
export type BatchFilter = z.output<typeof batchFilterSchema>;
