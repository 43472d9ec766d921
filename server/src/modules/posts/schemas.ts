import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../../http/schemas.ts';

export const postKindSchema = z.enum(['news', 'blog', 'offer']).meta({ id: 'PostKind' });

export const postSummarySchema = z
  .object({
    id: idSchema,
    kind: postKindSchema,
    title: z.string(),
    summary: z.string(),
    publishedAt: instantSchema,
    offerEndDate: dateSchema.nullable(),
    status: z.enum(['scheduled', 'published', 'ended']),
  })
  .meta({ id: 'PostSummary' });

export const postSchema = z
  .object({
    ...postSummarySchema.shape,
    body: z.string().meta({ description: 'Markdown.' }),
    imagePath: z.string().nullable(),
  })
  .meta({ id: 'Post' });

export const postInputSchema = z
  .object({
    kind: postKindSchema,
    title: createTextSchema(100),
    summary: createTextSchema(200),
    body: createTextSchema(20_000),
    publishedAt: instantInputSchema.optional().meta({ description: 'Defaults to now.' }),
    offerEndDate: dateSchema.nullish(),
  })
  .meta({ id: 'PostInput' });

export type PostSummary = z.infer<typeof postSummarySchema>;
export type PostView = z.infer<typeof postSchema>;
export type PostInput = z.output<typeof postInputSchema>;
