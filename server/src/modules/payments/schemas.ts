import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';

export const paymentParamsSchema = z.object({ paymentId: idSchema });

const paymentMethodSchema = z
  .enum(['gateway', 'cash', 'upi', 'bank_transfer'])
  .meta({ id: 'PaymentMethod' });

export const officeMethodSchema = z
  .enum(['cash', 'upi', 'bank_transfer'])
  .meta({ id: 'OfficeMethod' });

export const paymentStatusSchema = z
  .enum(['created', 'succeeded', 'failed'])
  .meta({ id: 'PaymentStatus' });

export const refundSchema = z
  .object({
    id: idSchema,
    paymentId: idSchema,
    amount: z.int(),
    reason: z
      .enum(['seat_unavailable', 'excess_payment', 'purchase_unavailable', 'cancellation'])
      .meta({ id: 'RefundReason' }),
    status: z.enum(['requested', 'processing', 'refunded', 'failed']).meta({ id: 'RefundStatus' }),
    refundedAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Refund' });

export const paymentSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    enrolmentId: idSchema.nullable(),
    purpose: z.enum(['course', 'balance', 'membership', 'olympiad']).meta({ id: 'PaymentPurpose' }),
    description: z.string(),
    amount: z.int(),
    appliedAmount: z.int(),
    method: paymentMethodSchema,
    status: paymentStatusSchema,
    gatewayRef: z.string().nullable(),
    checkoutUrl: z.string().nullable(),
    receiptNo: z.string().nullable(),
    receiptPdfPath: z.string().nullable(),
    isVoid: z.boolean(),
    refunds: z.array(refundSchema),
    paidAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Payment' });

export const queuedRefundSchema = z
  .object({
    ...refundSchema.shape,
    userId: idSchema,
    studentName: z.string(),
    description: z.string(),
    receiptNo: z.string(),
    daysWaiting: z.int(),
    canUseGateway: z.boolean(),
  })
  .meta({ id: 'QueuedRefund' });

export const manualPayoutSchema = z.object({
  method: officeMethodSchema,
  reference: createTextSchema(100),
});

export type RefundView = z.infer<typeof refundSchema>;
export type PaymentView = z.infer<typeof paymentSchema>;
export type QueuedRefund = z.infer<typeof queuedRefundSchema>;
export type ManualPayout = z.output<typeof manualPayoutSchema>;
