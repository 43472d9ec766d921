import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, pageQuerySchema } from '../../http/schemas.ts';
import { batchSchema } from '../catalogue/schemas.ts';

/** In the order in which a certificate passes through them. */
export const certificateStatusSchema = z
  .enum(['awaiting_completion', 'in_preparation', 'issued', 'collected'])
  .meta({ id: 'CertificateStatus' });

const batchSummarySchema = batchSchema.pick({
  courseCode: true,
  courseName: true,
  startDate: true,
  endDate: true,
});

export const certificateSchema = z
  .object({
    enrolmentId: idSchema,
    userId: idSchema,
    studentName: z.string(),
    batchId: idSchema,
    ...batchSummarySchema.shape,
    status: certificateStatusSchema,
    balance: z.int(),
    hasCourseEnded: z.boolean(),
    certNo: z.string().nullable(),
    pdfPath: z.string().nullable(),
    expiresOn: dateSchema.nullable(),
    validity: z.enum(['valid', 'expiring', 'expired']).nullable(),
    renewalCourseId: idSchema.meta({
      description: 'The refresher course, or else the same course.',
    }),
    preparedAt: instantSchema.nullable(),
    issuedAt: instantSchema.nullable(),
    collectedAt: instantSchema.nullable(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Certificate' });

export const certificateBatchSchema = z
  .object({ id: idSchema, ...batchSummarySchema.shape, seatsTaken: z.int(), issuedCount: z.int() })
  .meta({ id: 'CertificateBatch' });

export const certificateBatchQuerySchema = pageQuerySchema.extend({
  period: z.enum(['started', 'upcoming']).default('started'),
  search: z.string().trim().max(100).default(''),
});

export const batchChangeSchema = z
  .object({
    changedCount: z.int(),
    skipped: z.array(
      z.object({ enrolmentId: idSchema, studentName: z.string(), reason: z.string() }),
    ),
  })
  .meta({ id: 'CertificateBatchChange' });

export type CertificateView = z.infer<typeof certificateSchema>;
export type CertificateBatch = z.infer<typeof certificateBatchSchema>;
export type CertificateBatchQuery = z.output<typeof certificateBatchQuerySchema>;
export type BatchChange = z.infer<typeof batchChangeSchema>;
