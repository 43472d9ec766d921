import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { topicSchema } from '../notifications/schemas.ts';

const audienceSchema = z.enum(['all', 'course', 'batch']).meta({ id: 'BroadcastAudience' });

export const broadcastInputSchema = z
  .object({
    topic: topicSchema,
    title: createTextSchema(100),
    body: createTextSchema(500),
    audience: audienceSchema,
    courseId: idSchema.optional(),
    batchId: idSchema.optional(),
    linkCourseId: idSchema.optional(),
    linkPostId: idSchema.optional(),
  })
  .refine((input) => (input.audience === 'course') === (input.courseId !== undefined), {
    path: ['courseId'],
    error: "Choose a course when sending to a course's followers",
  })
  .refine((input) => (input.audience === 'batch') === (input.batchId !== undefined), {
    path: ['batchId'],
    error: 'Choose a batch when sending to its students',
  })
  .refine((input) => !(input.linkCourseId && input.linkPostId), {
    path: ['linkPostId'],
    error: 'Link to a course or a post, not both',
  })
  .meta({ id: 'BroadcastInput' });

export const broadcastSchema = z
  .object({
    id: idSchema,
    topic: topicSchema,
    title: z.string(),
    body: z.string(),
    audience: audienceSchema,
    deliveredCount: z.int(),
    completedAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Broadcast' });

export type BroadcastInput = z.output<typeof broadcastInputSchema>;
export type BroadcastView = z.infer<typeof broadcastSchema>;
