import { z } from 'zod';
import { idSchema, instantSchema, pageQuerySchema } from '../../http/schemas.ts';

export const auditFilterSchema = pageQuerySchema.extend({
  subjectUserId: idSchema.optional(),
  area: z.enum(['catalogue', 'money', 'accounts']).meta({ id: 'AuditArea' }).optional(),
});

export const auditEventSchema = z
  .object({
    id: idSchema,
    action: z.string(),
    summary: z.string(),
    actorName: z.string().nullable().meta({ description: 'Null when the server acted by itself.' }),
    subjectUserId: idSchema.nullable(),
    subjectName: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'AuditEvent' });

export type AuditEventView = z.infer<typeof auditEventSchema>;
export type AuditFilter = z.output<typeof auditFilterSchema>;
