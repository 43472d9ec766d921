import { sql } from 'kysely';
import { fetchPage, type Page } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { getToday } from '../../formats/calendar.ts';
import { selectBatches } from '../catalogue/batches.ts';
import type { CertificateBatch, CertificateBatchQuery } from './schemas.ts';

const issuedCount = sql<number>`(
  select count(*) from enrolments
  join certificates on certificates.enrolment_id = enrolments.id
  where enrolments.batch_id = batches.id and enrolments.status <> 'cancelled'
    and certificates.issued_at is not null)`;

/** Batches that have students, beginning with the one that starts nearest to today. */
export function listCertificateBatches(
  scope: DatabaseScope,
  { period, search, ...pageQuery }: CertificateBatchQuery,
): Promise<Page<CertificateBatch>> {
  const query = selectBatches(scope)
    .select(issuedCount.as('issuedCount'))
    .where('seatsTaken', '>', 0)
    .where('batches.status', '<>', 'cancelled')
    .where('startDate', period === 'started' ? '<=' : '>', getToday(scope.clock))
    .where(sql`strpos(lower(courses.code || ' ' || courses.name), lower(${search}))`, '>', 0);
  return fetchPage(
    query,
    {
      columns: ['batches.startDate', 'batches.id'],
      direction: period === 'started' ? 'desc' : 'asc',
    },
    pageQuery,
  );
}
