import { z } from 'zod';
import { PAISE_PER_RUPEE } from '../../formats/money.ts';
import { createTextSchema, dateSchema, idSchema, paiseSchema } from '../../http/schemas.ts';

export const courseParamsSchema = z.object({ courseId: idSchema });

export const batchParamsSchema = z.object({ batchId: idSchema });

export const categorySchema = z
  .enum(['basic', 'advanced', 'tanker', 'simulator', 'competency', 'refresher'])
  .meta({ id: 'CourseCategory' });

export const batchSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    courseCode: z.string(),
    courseName: z.string(),
    startDate: dateSchema,
    endDate: dateSchema,
    fee: z.int(),
    memberFee: z.int().nullable().meta({ description: 'Null unless the caller is a member.' }),
    minPayment: z.int(),
    capacity: z.int(),
    seatsTaken: z.int(),
    seatsHeld: z.int(),
    seatsLeft: z.int(),
    status: z
      .enum(['open', 'full', 'closed', 'completed', 'cancelled'])
      .meta({ id: 'BatchStatus' }),
    reportingTime: z.string().nullable(),
    venue: z.string().nullable(),
  })
  .meta({ id: 'Batch' });

const courseReferenceSchema = z
  .object({ id: idSchema, code: z.string(), name: z.string() })
  .meta({ id: 'CourseReference' });

export const courseSummarySchema = z
  .object({
    ...courseReferenceSchema.shape,
    category: categorySchema,
    durationDays: z.int(),
    lowestUpcomingFee: z.int().nullable(),
    nextStartDate: dateSchema.nullable(),
  })
  .meta({ id: 'CourseSummary' });

export const managedCourseSchema = z
  .object({
    ...courseReferenceSchema.shape,
    category: categorySchema,
    durationDays: z.int(),
    active: z.boolean(),
  })
  .meta({ id: 'ManagedCourse' });

export const courseDetailSchema = z
  .object({
    ...managedCourseSchema.shape,
    description: z.string(),
    eligibility: z.string(),
    stcwReference: z.string().nullable(),
    validityYears: z.int().nullable(),
    requiredDocTypes: z.array(z.string()),
    requiredDocumentLabels: z.array(z.string()),
    prerequisites: z.array(courseReferenceSchema),
    refreshers: z.array(courseReferenceSchema),
    isFollowing: z.boolean(),
    batches: z.array(batchSchema),
  })
  .meta({ id: 'CourseDetail' });

export const courseFilterSchema = z.object({
  ashoreFrom: dateSchema.optional(),
  ashoreUntil: dateSchema.optional(),
});

export const batchInputSchema = z
  .object({
    courseId: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    fee: paiseSchema.refine(
      (fee) => fee === 0 || fee >= PAISE_PER_RUPEE,
      'Enter ₹0, or ₹1 or more',
    ),
    minPayment: paiseSchema,
    capacity: z.int().min(1, 'Enter at least 1 seat').max(100_000, 'Enter at most 1,00,000 seats'),
    facultyIds: z.array(idSchema).max(20),
    reportingTime: z.iso.time({ precision: -1, error: 'Enter a valid time' }).nullish(),
    venue: createTextSchema(200).nullish(),
    joiningInstructions: createTextSchema(2000).nullish(),
  })
  .refine((batch) => batch.endDate >= batch.startDate, {
    path: ['endDate'],
    error: 'The end date cannot be before the start date',
  })
  .refine((batch) => batch.minPayment <= batch.fee, {
    path: ['minPayment'],
    error: 'The minimum payment cannot be more than the fee',
  })
  .meta({ id: 'BatchInput' });

export type BatchView = z.infer<typeof batchSchema>;
export type BatchInput = z.output<typeof batchInputSchema>;
export type CourseReference = z.infer<typeof courseReferenceSchema>;
export type CourseSummary = z.infer<typeof courseSummarySchema>;
export type ManagedCourse = z.infer<typeof managedCourseSchema>;
export type CourseDetail = z.infer<typeof courseDetailSchema>;
export type CourseFilter = z.output<typeof courseFilterSchema>;
