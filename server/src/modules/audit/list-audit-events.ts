import { fetchPage, type Page, type PageQuery } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import type { AuditEventView } from './schemas.ts';

export function listAuditEvents(
  scope: DatabaseScope,
  { subjectUserId, ...pageQuery }: PageQuery & { subjectUserId?: string },
): Promise<Page<AuditEventView>> {
  let query = scope.database
    .selectFrom('auditEvents')
    .leftJoin('users as actor', 'actor.id', 'auditEvents.actorId')
    .leftJoin('users as subject', 'subject.id', 'auditEvents.subjectUserId')
    .selectAll('auditEvents')
    .select(['actor.fullName as actorName', 'subject.fullName as subjectName']);
  if (subjectUserId) {
    query = query.where('subjectUserId', '=', subjectUserId);
  }
  return fetchPage(
    query,
    { columns: ['auditEvents.createdAt', 'auditEvents.id'], direction: 'desc' },
    pageQuery,
  );
}
