import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { paymentStatusSchema, refundSchema } from '../payments/schemas.ts';

export const enrolmentParamsSchema = z.object({ enrolmentId: idSchema });

export const enrolmentStatusSchema = z
  .enum(['held', 'confirmed', 'part_paid', 'paid', 'cancelled', 'completed'])
  .meta({ id: 'EnrolmentStatus' });

export const enrolmentSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    batchId: idSchema,
    batch: z.object({
      courseId: idSchema,
      courseCode: z.string(),
      courseName: z.string(),
      startDate: dateSchema,
      endDate: dateSchema,
      reportingTime: z.string().nullable(),
      venue: z.string().nullable(),
      joiningInstructions: z.string().nullable(),
    }),
    status: enrolmentStatusSchema,
    cancelReason: z
      .enum(['hold_expired', 'hold_released', 'by_student', 'by_office', 'batch_cancelled'])
      .nullable(),
    grossFee: z.int(),
    transferCharges: z.int().meta({ description: 'Included in grossFee.' }),
    discount: z.int(),
    coinsUsed: z.int(),
    netFee: z.int(),
    paid: z.int(),
    balance: z.int(),
    minPayment: z.int().meta({ description: 'The smallest amount that the next payment can be.' }),
    balanceDueDate: dateSchema,
    isOverdue: z.boolean(),
    isBatchCancelled: z.boolean(),
    canCancel: z.boolean(),
    canTransfer: z.boolean(),
    cancellationCharge: z.int().nullable(),
    latestPayment: z
      .object({ id: idSchema, status: paymentStatusSchema, amount: z.int() })
      .nullable(),
    refunds: z.array(refundSchema),
    holdExpiresAt: instantSchema.nullable(),
    serverTime: instantSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'Enrolment' });

export type EnrolmentView = z.infer<typeof enrolmentSchema>;
