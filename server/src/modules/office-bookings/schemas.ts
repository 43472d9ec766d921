import { z } from 'zod';
import {
  createPrintableTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  paiseSchema,
} from '../../http/schemas.ts';
import { certificateSchema } from '../certificates/schemas.ts';
import { checklistItemSchema } from '../documents/schemas.ts';
import { enrolmentSchema } from '../enrolments/schemas.ts';
import { officeMethodSchema, paymentSchema } from '../payments/schemas.ts';
import { emailSchema, phoneNumberSchema } from '../users/contacts.ts';
import { cdcNoSchema, fullNameSchema, indosNoSchema, userSchema } from '../users/schemas.ts';

const contactStatusSchema = z
  .enum(['unverified', 'office_entered', 'verified'])
  .meta({ id: 'ContactStatus' });

export const studentSchema = userSchema
  .pick({
    id: true,
    fullName: true,
    mobile: true,
    email: true,
    dob: true,
    indosNo: true,
    cdcNo: true,
    coinBalance: true,
    memberUntil: true,
    isMember: true,
  })
  .extend({
    mobileStatus: contactStatusSchema,
    emailStatus: contactStatusSchema,
    isErased: z.boolean(),
  })
  .meta({ id: 'Student' });

export const studentRecordSchema = z
  .object({
    student: studentSchema,
    enrolments: z.array(enrolmentSchema),
    payments: z.array(paymentSchema),
    documentChecklist: z.array(checklistItemSchema),
    certificates: z.array(certificateSchema),
    officeNotes: z
      .array(z.string())
      .meta({ description: 'The reasons given for concessions, waivers and voids.' }),
  })
  .meta({ id: 'StudentRecord' });

export const studentInputSchema = z
  .object({
    fullName: fullNameSchema,
    dob: dateSchema,
    mobile: phoneNumberSchema,
    email: emailSchema.optional(),
    indosNo: indosNoSchema.optional(),
    cdcNo: cdcNoSchema.optional(),
  })
  .meta({ id: 'StudentInput' });

const receivedPaymentSchema = z
  .object({
    amount: paiseSchema,
    method: officeMethodSchema,
    reference: createPrintableTextSchema(60).optional(),
  })
  .refine((payment) => payment.method === 'cash' || payment.reference, {
    path: ['reference'],
    error: 'Enter the UTR or transaction number',
  })
  .meta({ id: 'ReceivedPayment' });

export const officeBookingInputSchema = z
  .object({
    userId: idSchema,
    batchId: idSchema,
    coinsUsed: z.int().min(0).default(0),
    concession: paiseSchema.default(0),
    concessionReason: createTextSchema(500).optional(),
    expectedNetFee: paiseSchema,
    payment: receivedPaymentSchema.optional(),
  })
  .refine((booking) => booking.concession === 0 || booking.concessionReason, {
    path: ['concessionReason'],
    error: 'Give a reason for the concession',
  })
  .meta({ id: 'OfficeBookingInput' });

export const officePaymentInputSchema = z
  .object({
    userId: idSchema,
    purchase: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('enrolment'), id: idSchema }),
      z.object({ kind: z.literal('membership') }),
      z.object({ kind: z.literal('olympiad'), id: idSchema }),
    ]),
    payment: receivedPaymentSchema,
  })
  .meta({ id: 'OfficePaymentInput' });

export type StudentView = z.infer<typeof studentSchema>;
export type StudentRecord = z.infer<typeof studentRecordSchema>;
export type StudentInput = z.output<typeof studentInputSchema>;
export type OfficeBookingInput = z.output<typeof officeBookingInputSchema>;
export type OfficePaymentInput = z.output<typeof officePaymentInputSchema>;
