import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas.ts';

const kindSchema = z.enum(['note', 'paper']).meta({ id: 'StudyItemKind' });

export const studyItemInputSchema = z
  .object({
    subject: createTextSchema(60),
    topic: createTextSchema(100),
    kind: kindSchema,
    title: createTextSchema(150),
    enrolledOnlyCourseId: idSchema.nullish(),
  })
  .meta({ id: 'StudyItemInput' });

export const studyItemSchema = z
  .object({
    id: idSchema,
    subject: z.string(),
    topic: z.string(),
    kind: kindSchema,
    title: z.string(),
    pdfPath: z.string().meta({ description: 'Changes when the PDF is replaced.' }),
    fileSize: z.int(),
    enrolledOnlyCourseId: idSchema.nullable(),
    enrolledOnlyCourseName: z.string().nullable(),
    isLocked: z.boolean(),
  })
  .meta({ id: 'StudyItem' });

export type StudyItemInput = z.output<typeof studyItemInputSchema>;
export type StudyItemView = z.infer<typeof studyItemSchema>;
