import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { userSchema } from '../users/schemas.ts';

export const documentSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    type: z.string(),
    label: z.string(),
    filePath: z.string(),
    mediaType: z.string(),
    size: z.int(),
    status: z.enum(['pending', 'approved', 'rejected']),
    rejectReason: z.string().nullable(),
    expiresOn: dateSchema.nullable(),
    isExpired: z.boolean(),
    canDelete: z.boolean(),
    uploadedAt: instantSchema,
    reviewedAt: instantSchema.nullable(),
  })
  .meta({ id: 'UploadedDocument' });

export const checklistItemSchema = z
  .object({
    type: z.string(),
    label: z.string(),
    isRequired: z.boolean(),
    status: z
      .enum(['missing', 'pending', 'approved', 'rejected', 'expired'])
      .meta({ id: 'ChecklistStatus' }),
    rejectReason: z
      .string()
      .nullable()
      .meta({ description: 'Null unless the status is rejected.' }),
    documents: z.array(documentSchema),
  })
  .meta({ id: 'ChecklistItem' });

export const documentReviewSchema = z
  .object({
    ...documentSchema.shape,
    student: userSchema.pick({ fullName: true, dob: true, indosNo: true, cdcNo: true }),
    daysWaiting: z.int(),
  })
  .meta({ id: 'DocumentReview' });

export const documentInputSchema = z.object({
  type: createTextSchema(100),
  expiresOn: dateSchema.optional(),
});

export type DocumentView = z.infer<typeof documentSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type DocumentReview = z.infer<typeof documentReviewSchema>;
export type DocumentInput = z.output<typeof documentInputSchema>;
