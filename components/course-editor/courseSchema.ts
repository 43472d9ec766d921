import { z } from 'zod';
import type { CourseDetail, CourseInput } from '@/services/api/generated';
import {
  optionalWholeNumberSchema,
  createRequiredSchema,
  optionalTextSchema,
  wholeNumberSchema,
} from '@/utils/fieldSchemas';

export const courseSchema = z
  .object({
    code: createRequiredSchema('Enter a code'),
    name: createRequiredSchema('Enter a name'),
    category: z.enum(['basic', 'advanced', 'tanker', 'simulator', 'competency', 'refresher']),
    durationDays: wholeNumberSchema,
    description: z.string(),
    eligibility: z.string(),
    stcwReference: optionalTextSchema,
    validityYears: optionalWholeNumberSchema,
    // Holds labels, which the server converts to document types.
    requiredDocTypes: z.array(z.string()),
    otherDocuments: z.string(),
    prerequisiteIds: z.array(z.string()),
    refresherIds: z.array(z.string()),
    active: z.boolean(),
  })
  .transform(({ otherDocuments, ...fields }): CourseInput => ({
    ...fields,
    requiredDocTypes: [
      ...fields.requiredDocTypes,
      ...otherDocuments.split(',').filter((name) => name.trim()),
    ],
  }));

export function toCourseFields(course: CourseDetail | undefined): z.input<typeof courseSchema> {
  return {
    code: course?.code ?? '',
    name: course?.name ?? '',
    category: course?.category ?? 'basic',
    durationDays: String(course?.durationDays ?? ''),
    description: course?.description ?? '',
    eligibility: course?.eligibility ?? '',
    stcwReference: course?.stcwReference ?? '',
    validityYears: String(course?.validityYears ?? ''),
    requiredDocTypes: course?.requiredDocumentLabels ?? [],
    otherDocuments: '',
    prerequisiteIds: course?.prerequisites.map(({ id }) => id) ?? [],
    refresherIds: course?.refreshers.map(({ id }) => id) ?? [],
    active: course?.active ?? true,
  };
}
