import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { BroadcastInput } from '@/services/api/generated';
import { createRequiredSchema, optionalTextSchema } from '@/utils/fieldSchemas';

/** Drops the choices that the selected audience and link leave hidden. */
export const broadcastSchema = z
  .object({
    topic: z.enum(['batch', 'result', 'general', 'offer']),
    title: createRequiredSchema('Enter a title'),
    body: createRequiredSchema('Write the message'),
    audience: z.enum(['all', 'course', 'batch']),
    courseId: optionalTextSchema,
    batchId: optionalTextSchema,
    linkKind: z.enum(['default', 'course', 'post']),
    linkCourseId: optionalTextSchema,
    linkPostId: optionalTextSchema,
  })
  .refine((fields) => fields.audience === 'all' || fields.courseId, {
    path: ['courseId'],
    error: 'Choose a course',
  })
  .refine((fields) => fields.linkKind !== 'course' || fields.linkCourseId, {
    path: ['linkCourseId'],
    error: 'Choose a course',
  })
  .refine((fields) => fields.linkKind !== 'post' || fields.linkPostId, {
    path: ['linkPostId'],
    error: 'Choose a post',
  })
  .transform(({ linkKind, ...fields }): BroadcastInput => ({
    ...fields,
    courseId: fields.audience === 'course' ? fields.courseId : undefined,
    batchId: fields.audience === 'batch' ? fields.batchId : undefined,
    linkCourseId: linkKind === 'course' ? fields.linkCourseId : undefined,
    linkPostId: linkKind === 'post' ? fields.linkPostId : undefined,
  }));

export type BroadcastControl = Control<z.input<typeof broadcastSchema>, unknown, BroadcastInput>;
