import { z } from 'zod';
import type { ManagedBatch } from '@/services/api/generated';
import {
  createRequiredSchema,
  optionalTextSchema,
  rupeesSchema,
  wholeNumberSchema,
} from '@/utils/fieldSchemas';
import { toRupeeInput } from '@/utils/money';

export const batchSchema = z.object({
  courseId: createRequiredSchema('Choose a course'),
  startDate: createRequiredSchema('Choose the first day'),
  endDate: createRequiredSchema('Choose the last day'),
  fee: rupeesSchema,
  minPayment: rupeesSchema,
  capacity: wholeNumberSchema,
  facultyIds: z.array(z.string()),
  reportingTime: optionalTextSchema,
  venue: optionalTextSchema,
  joiningInstructions: optionalTextSchema,
});

export function toBatchFields(batch: ManagedBatch | undefined): z.input<typeof batchSchema> {
  return {
    courseId: batch?.courseId ?? '',
    startDate: batch?.startDate ?? '',
    endDate: batch?.endDate ?? '',
    fee: batch ? toRupeeInput(batch.fee) : '',
    minPayment: batch ? toRupeeInput(batch.minPayment) : '',
    capacity: String(batch?.capacity ?? ''),
    facultyIds: batch?.faculty.map(({ id }) => id) ?? [],
    reportingTime: batch?.reportingTime ?? '',
    venue: batch?.venue ?? '',
    joiningInstructions: batch?.joiningInstructions ?? '',
  };
}
