import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, paiseSchema } from '../../http/schemas.ts';
import { batchSchema } from '../catalogue/schemas.ts';
import { enrolmentSchema } from '../enrolments/schemas.ts';
import { cancellationPolicySchema } from '../institute/cancellation-policy.ts';
import { paymentSchema } from '../payments/schemas.ts';

export const quoteSchema = z
  .object({
    batch: batchSchema,
    grossFee: z.int(),
    discount: z.int(),
    discountPercent: z.int(),
    coinBalance: z.int(),
    maxCoins: z.int(),
    minPayment: z.int(),
    balanceDueDate: dateSchema,
    warnings: z.array(z.string()),
    canPayOnline: z.boolean(),
    cancellationPolicy: cancellationPolicySchema,
    offerExpiresAt: instantSchema
      .nullable()
      .meta({ description: 'Set while the waitlist keeps a seat for the student.' }),
    activeEnrolment: z.union([enrolmentSchema, z.null()]),
  })
  .meta({ id: 'Quote' });

export const bookingInputSchema = z
  .object({
    batchId: idSchema,
    coinsUsed: z.int().min(0),
    paymentOption: z.enum(['full', 'minimum']).meta({ id: 'PaymentOption' }),
    expectedNetFee: paiseSchema,
  })
  .meta({ id: 'BookingInput' });

export const bookingSchema = z
  .object({ enrolment: enrolmentSchema, payment: z.union([paymentSchema, z.null()]) })
  .meta({ id: 'Booking' });

export const paymentResultSchema = z
  .object({ ...paymentSchema.shape, enrolment: z.union([enrolmentSchema, z.null()]) })
  .meta({ id: 'PaymentResult' });

export type Quote = z.infer<typeof quoteSchema>;
export type BookingInput = z.output<typeof bookingInputSchema>;
export type Booking = z.infer<typeof bookingSchema>;
export type PaymentResult = z.infer<typeof paymentResultSchema>;
