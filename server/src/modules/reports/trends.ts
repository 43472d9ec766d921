import { sql } from 'kysely';
import type { DatabaseScope } from '../../database/transaction.ts';
import { addMonthsToDate, getStartOfDate, getToday } from '../../formats/calendar.ts';
import { selectLiveBatches, toBatchView } from '../catalogue/batch-views.ts';
import type { BatchView } from '../catalogue/schemas.ts';
import type { MonthlyCollection } from './schemas.ts';

const MONTH_COUNT = 12;

/** The receipts that are not void, for this month and the eleven before it, newest first. */
export async function listMonthlyCollection(scope: DatabaseScope): Promise<MonthlyCollection[]> {
  const currentMonthStart = `${getToday(scope.clock).slice(0, 7)}-01`;
  const totals = await scope.database
    .selectFrom('receipts')
    .innerJoin('payments', 'payments.id', 'receipts.paymentId')
    .leftJoin('paymentVoids', 'paymentVoids.paymentId', 'payments.id')
    .select(sql<string>`to_char(issued_at at time zone 'Asia/Kolkata', 'YYYY-MM')`.as('month'))
    .select((eb) => eb.fn.sum<number>('amount').as('amount'))
    .where('issuedAt', '>=', getStartOfDate(addMonthsToDate(currentMonthStart, 1 - MONTH_COUNT)))
    .where('voidedAt', 'is', null)
    .groupBy('month')
    .execute();
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = addMonthsToDate(currentMonthStart, -index).slice(0, 7);
    return totals.find((total) => total.month === month) ?? { month, amount: 0 };
  });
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
