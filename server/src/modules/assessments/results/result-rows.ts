import { sql } from 'kysely';
import { fetchPage, mapPage, type Page, type PageQuery } from '../../../database/paging.ts';
import type { DatabaseScope } from '../../../database/transaction.ts';
import type { FileResponse } from '../../../http/route.ts';
import { writeSpreadsheet } from '../../../spreadsheets/write-spreadsheet.ts';
import { closeExpiredAttempts, IS_SYNCED_LATE } from '../attempts/deadlines.ts';
import { calculateGrade, CORRECT_COUNT } from '../grading.ts';
import type { Test } from '../tests.ts';
import { selectCandidateIds } from './candidates.ts';
import type { ResultRow } from './schemas.ts';

const EXPORT_PAGE_SIZE = 20_000;
const UNGRADED_SORT_KEY = 2 ** 31 - 1;

const UNGRADED_LABELS = {
  not_started: 'Not started',
  absent: 'Absent',
  in_progress: 'In progress',
};

/** Best rank or highest score first, and then the candidates who have none. */
export async function listResultRows(
  scope: DatabaseScope,
  test: Test,
  pageQuery: PageQuery,
): Promise<Page<ResultRow>> {
  await closeExpiredAttempts(scope, { testId: test.id });
  const candidates = scope.database
    .selectFrom('users')
    .leftJoin('attempts', (join) =>
      join.onRef('attempts.userId', '=', 'users.id').on('attempts.testId', '=', test.id),
    )
    .leftJoin('tests', 'tests.id', 'attempts.testId')
    .leftJoin('olympiadEntries as entries', (join) =>
      join.onRef('entries.userId', '=', 'users.id').on('entries.olympiadId', '=', test.olympiadId),
    )
    .select(['users.id as userId', 'fullName', 'indosNo', 'rank', 'startedAt', 'submittedAt'])
    .select([
      IS_SYNCED_LATE.as('isSyncedLate'),
      sql<number | null>`case when submitted_at is not null then ${CORRECT_COUNT} end`.as(
        'correctCount',
      ),
    ])
    .where('users.id', 'in', selectCandidateIds(scope, test));
  // Materialised, so that each attempt is graded once and not again for the sort and the cursor.
  const query = scope.database
    .with(
      (cte) => cte('candidates').materialized(),
      () => candidates,
    )
    .with('results', (database) =>
      database
        .selectFrom('candidates')
        .selectAll()
        .select(sql<number>`coalesce(rank, -correct_count, ${UNGRADED_SORT_KEY})`.as('sortKey')),
    )
    .selectFrom('results')
    .selectAll();

  const page = await fetchPage(
    query,
    { columns: ['sortKey', 'fullName', 'userId'], direction: 'asc' },
    pageQuery,
  );
  const hasClosed = scope.clock.now() >= test.closesAt;
  return mapPage(page, (row) => ({
    ...row,
    ...calculateGrade(row.correctCount, test),
    status: getStatus(row, hasClosed),
  }));
}

function getStatus(
  attempt: { startedAt: Date | null; submittedAt: Date | null },
  hasClosed: boolean,
): ResultRow['status'] {
  if (attempt.startedAt) {
    return attempt.submittedAt ? 'submitted' : 'in_progress';
  }
  return hasClosed ? 'absent' : 'not_started';
}

function describeOutcome({ status, passed }: ResultRow): string {
  if (status !== 'submitted') {
    return UNGRADED_LABELS[status];
  }
  return passed ? 'Passed' : 'Failed';
}

export async function exportResults(scope: DatabaseScope, test: Test): Promise<FileResponse> {
  let results: ResultRow[] = [];
  let cursor: string | undefined;
  do {
    const page = await listResultRows(scope, test, { cursor, limit: EXPORT_PAGE_SIZE });
    results = results.concat(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  const headings = [
    'Name',
    'INDoS no.',
    'Outcome',
    'Correct',
    'Score (%)',
    'Synced late',
    ...(test.olympiadId ? ['Rank'] : []),
  ];
  const rows = results.map((result) => [
    result.fullName,
    result.indosNo,
    describeOutcome(result),
    result.correctCount,
    result.scorePercent,
    result.isSyncedLate ? 'Yes' : null,
    ...(test.olympiadId ? [result.rank] : []),
  ]);
  return writeSpreadsheet(`${test.title} results`, [{ name: 'Results', headings, rows }]);
}
