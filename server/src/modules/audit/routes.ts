import { defineRoute } from '../../http/route.ts';
import { createPageSchema } from '../../http/schemas.ts';
import { listAuditEvents } from './list-audit-events.ts';
import { auditEventSchema, auditFilterSchema } from './schemas.ts';

export const auditRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/audit-events',
      operationId: 'listAuditEvents',
      access: 'admin',
      query: auditFilterSchema,
      response: createPageSchema(auditEventSchema),
    },
    ({ context, query }) => listAuditEvents(context, query),
  ),
];
