import { defineRoute } from '../../http/route.ts';
import { createPageSchema, idSchema, pageQuerySchema } from '../../http/schemas.ts';
import { listAuditEvents } from './list-audit-events.ts';
import { auditEventSchema } from './schemas.ts';

export const auditRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/audit-events',
      operationId: 'listAuditEvents',
      access: 'admin',
      query: pageQuerySchema.extend({ subjectUserId: idSchema.optional() }),
      response: createPageSchema(auditEventSchema),
    },
    ({ context, query }) => listAuditEvents(context, query),
  ),
];
