import { sql } from 'kysely';
import { fetchPage, type Page } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import type { AuditEventView, AuditFilter } from './schemas.ts';

const ENTITIES_BY_AREA = {
  catalogue: ['course', 'courses', 'batch', 'batches'],
  money: ['payment', 'refund', 'enrolment', 'membership_plan', 'cancellation_policy'],
  accounts: ['user', 'document', 'certificate'],
};

export function listAuditEvents(
  scope: DatabaseScope,
  { subjectUserId, area, ...pageQuery }: AuditFilter,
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
  if (area) {
    query = query.where(sql`split_part(action, '.', 1)`, 'in', ENTITIES_BY_AREA[area]);
  }
  return fetchPage(
    query,
    { columns: ['auditEvents.createdAt', 'auditEvents.id'], direction: 'desc' },
    pageQuery,
  );
}
