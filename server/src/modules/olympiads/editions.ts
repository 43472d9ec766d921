import { buildAnyOf } from '../../database/any-of.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { listAttempts } from '../assessments/attempts/attempt-views.ts';
import { TEST_SUMMARY_COLUMNS } from '../assessments/tests.ts';
import type { Edition, ManagedOlympiad, OlympiadView } from './schemas.ts';

type Schedule = Pick<Edition, 'regOpens' | 'regCloses' | 'test' | 'resultsPublished'>;

/** Whether a payment made at `paidAt`, and known to the server at `now`, earns an entry. */
export function acceptsEntry(
  { regOpens, regCloses, test }: Schedule,
  paidAt: Date,
  now: Date,
): boolean {
  return regOpens <= paidAt && paidAt <= regCloses && (!test || now < test.closesAt);
}

function getPhase(
  { regOpens, regCloses, test, resultsPublished }: Schedule,
  now: Date,
): Edition['phase'] {
  if (resultsPublished) {
    return 'results';
  }
  if (test && now >= test.opensAt) {
    return now < test.closesAt ? 'live' : 'awaiting_results';
  }
  if (now < regOpens) {
    return 'announced';
  }
  return now <= regCloses ? 'registration' : 'awaiting_test';
}

/** Newest first. There is about one a year, so the list is not paged. */
async function listEditions(
  scope: DatabaseScope,
  filter: { id?: string } = {},
): Promise<Edition[]> {
  const olympiads = await scope.database
    .selectFrom('olympiads')
    .selectAll()
    .where((eb) => eb.and(filter))
    .orderBy('regOpens', 'desc')
    .execute();
  const olympiadIds = olympiads.map((olympiad) => olympiad.id);
  const tests = await scope.database
    .selectFrom('tests')
    .select([...TEST_SUMMARY_COLUMNS, 'isDraft', 'resultsPublished'])
    .where('olympiadId', '=', buildAnyOf(olympiadIds))
    .execute();

  const now = scope.clock.now();
  return olympiads.map((olympiad) => {
    const test = tests.find(({ olympiadId }) => olympiadId === olympiad.id);
    const edition = {
      ...olympiad,
      testId: test?.id ?? null,
      test: test && !test.isDraft ? test : null,
      resultsPublished: test?.resultsPublished ?? false,
    };
    return {
      ...edition,
      phase: getPhase(edition, now),
      isRegistrationOpen: acceptsEntry(edition, now, now),
    };
  });
}

export async function getEdition(scope: DatabaseScope, olympiadId: string): Promise<Edition> {
  const [edition] = await listEditions(scope, { id: olympiadId });
  if (!edition) {
    throw new NotFoundError('Olympiad');
  }
  return edition;
}

/** `userId` is undefined for a visitor. */
export async function listOlympiads(
  scope: DatabaseScope,
  userId: string | undefined,
): Promise<OlympiadView[]> {
  const editions = await listEditions(scope);
  if (!userId) {
    return editions.map((edition) => ({ ...edition, entry: null }));
  }
  const entries = await scope.database
    .selectFrom('olympiadEntries')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const testIds = editions.flatMap((edition) => edition.testId ?? []);
  const attempts = await listAttempts(scope, userId, 'tests.id', testIds);

  return editions.map((edition) => {
    const entry = entries.find(({ olympiadId }) => olympiadId === edition.id);
    if (!entry) {
      return { ...edition, entry: null };
    }
    const attempt = attempts.find(({ testId }) => testId === edition.testId) ?? null;
    const certPdfPath = entry.rank === null ? null : `/olympiad-entries/${entry.id}/certificate`;
    return { ...edition, entry: { ...entry, attempt, certPdfPath } };
  });
}

export async function listManagedOlympiads(scope: DatabaseScope): Promise<ManagedOlympiad[]> {
  const editions = await listEditions(scope);
  const counts = await scope.database
    .selectFrom('olympiadEntries')
    .select(({ fn }) => ['olympiadId', fn.countAll<number>().as('entryCount')])
    .groupBy('olympiadId')
    .execute();
  return editions.map((edition) => ({
    ...edition,
    entryCount: counts.find(({ olympiadId }) => olympiadId === edition.id)?.entryCount ?? 0,
  }));
}
