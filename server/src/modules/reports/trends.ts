import { sql } from 'kysely';
import type { DatabaseScope } from '../../database/transaction.ts';
import { addMonthsToDate, getToday } from '../../formats/calendar.ts';
import { selectLiveBatches, toBatchView } from '../catalogue/batch-views.ts';
import type { BatchView } from '../catalogue/schemas.ts';
import type { MonthlyCollection } from './schemas.ts';

const MONTH_COUNT = 12;

/** The receipts that are not void, for this month and the eleven before it, newest first. */
export async function listMonthlyCollection(scope: DatabaseScope): Promise<MonthlyCollection[]> {
  const currentMonthStart = `${getToday(scope.clock).slice(0, 7)}-01`;
  const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
    addMonthsToDate(currentMonthStart, -index).slice(0, 7),
  );
  const totals = await scope.database
    .selectFrom('monthlyCollections')
    .select(['month', sql<number>`amount`.as('amount')])
    .where('month', 'in', months)
    .execute();
  return months.map(
    (month) => totals.find((total) => total.month === month) ?? { month, amount: 0 },
  );
}

/** The batches that start in `month`, which is YYYY-MM. */
export async function listOccupancy(scope: DatabaseScope, month: string): Promise<BatchView[]> {
  const batches = await selectLiveBatches(scope)
    .where('startDate', '>=', `${month}-01`)
    .where('startDate', '<', addMonthsToDate(`${month}-01`, 1))
    .where('status', '<>', 'cancelled')
    .orderBy('startDate')
    .orderBy('code')
    .execute();
  return batches.map((batch) => toBatchView(scope, batch));
}
