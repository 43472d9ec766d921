import { sql } from 'kysely';
import type { TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { enqueueJob } from '../../jobs/task.ts';
import { closeExpiredAttempts } from '../assessments/attempts/deadlines.ts';
import { CORRECT_COUNT } from '../assessments/grading.ts';
import { announceResults } from '../assessments/results/publish-results.ts';
import { lockManagedTest, type StaffUser } from '../assessments/tests.ts';
import { issueCertificatesTask } from './certificates.ts';
import { getEdition } from './editions.ts';

/** Calling it again changes nothing. */
export async function publishRanks(
  transaction: TransactionScope,
  admin: StaffUser,
  olympiadId: string,
): Promise<void> {
  const { edition, testId } = await getEdition(transaction, olympiadId);
  const test = testId ? await lockManagedTest(transaction, admin, testId) : undefined;
  if (!test || test.isDraft || transaction.clock.now() <= test.closesAt) {
    throw new BusinessRuleError(
      'test_not_closed',
      'Results can be published once the test has closed',
    );
  }
  if (test.resultsPublished) {
    return;
  }

  await closeExpiredAttempts(transaction, { testId: test.id });
  await sql`
    with ranking as materialized (
      select user_id, rank() over (
        order by ${CORRECT_COUNT} desc, least(submitted_at, deadline_at) - started_at)
      from attempts join tests on tests.id = attempts.test_id
      where test_id = ${test.id}
    )
    update olympiad_entries set rank = ranking.rank from ranking
    where olympiad_id = ${olympiadId} and olympiad_entries.user_id = ranking.user_id
  `.execute(transaction.database);

  await enqueueJob(transaction, issueCertificatesTask, { olympiadId });
  await announceResults(transaction, admin, test, {
    title: 'Olympiad results published',
    body: `The ranks and e-certificates of ${edition} are out.`,
    link: `/olympiad?olympiadId=${olympiadId}`,
  });
}
