import { z } from 'zod';
import { createPrintableTextSchema, createTextSchema, idSchema } from '../../http/schemas.ts';
import { toDocumentType } from './document-types.ts';
import { categorySchema } from './schemas.ts';

export const MAX_RELATED_COURSES = 20;

const relatedIdsSchema = z
  .array(idSchema)
  .max(MAX_RELATED_COURSES, `Choose at most ${MAX_RELATED_COURSES} courses`)
  .default([]);

export const courseCodeSchema = createTextSchema(20)
  .toUpperCase()
  .regex(/^[A-Z\d][A-Z\d ./&()-]*$/, 'Use letters, digits and hyphens, such as MEO-II');

export const courseInputSchema = z
  .object({
    code: courseCodeSchema,
    name: createPrintableTextSchema(150),
    category: categorySchema,
    description: z.string().trim().max(4000, 'Use at most 4,000 characters'),
    eligibility: z.string().trim().max(2000, 'Use at most 2,000 characters'),
    stcwReference: createPrintableTextSchema(100).nullable().default(null),
    durationDays: z.int().min(1, 'Enter at least 1 day').max(1500, 'Enter at most 1,500 days'),
    validityYears: z
      .int()
      .min(1, 'Enter at least 1 year, or leave it empty')
      .max(50, 'Enter at most 50 years')
      .nullable()
      .default(null),
    requiredDocTypes: z
      .array(createTextSchema(60).regex(/[a-z\d]/i, 'Name each document in Latin letters'))
      .max(30, 'Choose at most 30 documents')
      .overwrite((names) => [...new Set(names.map(toDocumentType))]),
    prerequisiteIds: relatedIdsSchema,
    refresherIds: relatedIdsSchema,
    active: z.boolean().default(true),
  })
  .meta({ id: 'CourseInput' });

export type CourseInput = z.output<typeof courseInputSchema>;
