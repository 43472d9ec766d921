import type { DatabaseScope } from '../../database/transaction.ts';
import { isPastDueDate, selectEnrolmentsWithBalance } from '../enrolments/balances.ts';
import { selectDeletionRequests } from '../erasure/deletion-requests.ts';
import type { ActionItem, AdminHome } from './schemas.ts';

const SETUP_STEPS = [
  {
    id: 'hasAddress',
    title: 'Enter the institute’s details',
    reason: 'Receipts print its name and address.',
    buttonLabel: 'Enter details',
    link: '/admin/institute',
  },
  {
    id: 'hasCourse',
    title: 'Add your courses',
    reason: 'Enter them one by one, or import a spreadsheet.',
    buttonLabel: 'Add a course',
    link: '/admin/courses/new',
  },
  {
    id: 'hasBatch',
    title: 'Schedule a batch',
    reason: 'Students can book as soon as a course has dates.',
    buttonLabel: 'Add a batch',
    link: '/admin/batches/new',
  },
] as const;

/** What a new installation still lacks. */
async function listSetupItems({ database }: DatabaseScope): Promise<ActionItem[]> {
  const progress = await database
    .selectFrom('institute')
    .select((eb) => [
      eb('address', '<>', '').as('hasAddress'),
      eb.exists(eb.selectFrom('courses')).as('hasCourse'),
      eb.exists(eb.selectFrom('batches')).as('hasBatch'),
    ])
    .executeTakeFirstOrThrow();
  return SETUP_STEPS.filter((step) => !progress[step.id]).map((step) => ({
    ...step,
    badge: { label: 'Set-up', tone: 'info' },
  }));
}

export async function getAdminHome(scope: DatabaseScope): Promise<AdminHome> {
  const { database } = scope;
  const count = database.fn.countAll<number>().as('count');
  const [documents, refunds, deletionRequests, overdueBalances, setupItems] = await Promise.all([
    database
      .selectFrom('documents')
      .select(count)
      .where('status', '=', 'pending')
      .executeTakeFirstOrThrow(),
    database
      .selectFrom('refunds')
      .select(count)
      .where('status', '<>', 'refunded')
      .executeTakeFirstOrThrow(),
    selectDeletionRequests(scope).clearSelect().select(count).executeTakeFirstOrThrow(),
    selectEnrolmentsWithBalance(scope)
      .select(count)
      .where(isPastDueDate(scope))
      .executeTakeFirstOrThrow(),
    listSetupItems(scope),
  ]);
  return {
    documentCount: documents.count,
    refundCount: refunds.count,
    deletionRequestCount: deletionRequests.count,
    overdueBalanceCount: overdueBalances.count,
    setupItems,
  };
}
