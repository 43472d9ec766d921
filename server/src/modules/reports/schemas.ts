import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/schemas.ts';
import { batchSchema } from '../catalogue/schemas.ts';
import { enrolmentStatusSchema } from '../enrolments/schemas.ts';

export const monthSchema = z.string().regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM');

const subtotalSchema = z.object({ label: z.string(), amount: z.int() });

const collectionLineSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['receipt', 'refund', 'void']),
    userId: idSchema,
    studentName: z.string(),
    receiptNo: z.string(),
    description: z.string(),
    methodLabel: z.string(),
    staffName: z.string().nullable(),
    amount: z.int(),
  })
  .meta({ id: 'CollectionLine' });

export const collectionReportSchema = z
  .object({
    collected: z.int(),
    refunded: z.int(),
    voided: z.int(),
    byMethod: z.array(subtotalSchema),
    byStaff: z.array(subtotalSchema),
    lines: z.array(collectionLineSchema),
  })
  .meta({ id: 'CollectionReport' });

export const balanceLineSchema = z
  .object({
    enrolmentId: idSchema,
    userId: idSchema,
    studentName: z.string(),
    mobile: z.string().nullable(),
    courseCode: z.string(),
    startDate: dateSchema,
    balance: z.int(),
    isOverdue: z.boolean(),
  })
  .meta({ id: 'BalanceLine' });

export const monthlyCollectionSchema = z
  .object({ month: monthSchema, amount: z.int() })
  .meta({ id: 'MonthlyCollection' });

const rosterEntrySchema = z
  .object({
    enrolmentId: idSchema,
    userId: idSchema,
    fullName: z.string(),
    dob: dateSchema.nullable(),
    indosNo: z.string().nullable(),
    cdcNo: z.string().nullable(),
    mobile: z.string().nullable(),
    email: z.string().nullable(),
    status: enrolmentStatusSchema,
    missingDocuments: z.array(z.string()),
    balance: z.int(),
  })
  .meta({ id: 'RosterEntry' });

export const rosterSchema = z
  .object({ batch: batchSchema, entries: z.array(rosterEntrySchema), waitlistCount: z.int() })
  .meta({ id: 'Roster' });

export type Subtotal = z.infer<typeof subtotalSchema>;
export type CollectionLine = z.infer<typeof collectionLineSchema>;
export type CollectionReport = z.infer<typeof collectionReportSchema>;
export type BalanceLine = z.infer<typeof balanceLineSchema>;
export type MonthlyCollection = z.infer<typeof monthlyCollectionSchema>;
export type Roster = z.infer<typeof rosterSchema>;
