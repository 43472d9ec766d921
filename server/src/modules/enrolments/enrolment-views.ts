import { fetchPage, type Page, type PageQuery } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { getToday } from '../../formats/calendar.ts';
import { getBatch, selectBatches, type Batch } from '../catalogue/batches.ts';
import type { Payment } from '../payments/payments.ts';
import type { RefundView } from '../payments/schemas.ts';
import { getBalanceDueDate } from './balances.ts';
import { getStudentChangeRights } from './change-rules.ts';
import type { Enrolment } from './enrolments.ts';
import { calculateNextMinPayment } from './pricing.ts';
import type { EnrolmentView } from './schemas.ts';

/** The payments and refunds of one or more enrolments, oldest first. */
interface PaymentHistory {
  payments: Payment[];
  refunds: (RefundView & { enrolmentId: string | null })[];
}

export function toEnrolmentView(
  scope: DatabaseScope,
  { enrolment, batch }: { enrolment: Enrolment; batch: Batch },
  { payments, refunds }: PaymentHistory,
): EnrolmentView {
  const balanceDueDate = getBalanceDueDate(batch.startDate);
  const isBatchCancelled = batch.status === 'cancelled';
  return {
    ...enrolment,
    batch,
    minPayment: calculateNextMinPayment(enrolment),
    balanceDueDate,
    ...getStudentChangeRights(scope, enrolment, batch),
    isBatchCancelled,
    isOverdue: !isBatchCancelled && enrolment.balance > 0 && getToday(scope.clock) > balanceDueDate,
    latestPayment: payments.findLast((payment) => payment.enrolmentId === enrolment.id) ?? null,
    refunds: refunds.filter((refund) => refund.enrolmentId === enrolment.id),
    serverTime: scope.clock.now(),
  };
}

async function getPaymentHistory(
  scope: DatabaseScope,
  enrolmentIds: string[],
): Promise<PaymentHistory> {
  const query = scope.database.selectFrom('payments').where('enrolmentId', 'in', enrolmentIds);
  const [payments, refunds] = await Promise.all([
    query.selectAll().orderBy('id').execute(),
    query
      .innerJoin('refunds', 'refunds.paymentId', 'payments.id')
      .selectAll('refunds')
      .select('enrolmentId')
      .orderBy('refunds.id')
      .execute(),
  ]);
  return { payments, refunds };
}

export async function buildEnrolmentView(
  scope: DatabaseScope,
  enrolment: Enrolment,
): Promise<EnrolmentView> {
  const [batch, history] = await Promise.all([
    getBatch(scope, enrolment.batchId),
    getPaymentHistory(scope, [enrolment.id]),
  ]);
  return toEnrolmentView(scope, { enrolment, batch }, history);
}

async function buildEnrolmentViews(
  scope: DatabaseScope,
  enrolments: Enrolment[],
): Promise<EnrolmentView[]> {
  if (enrolments.length === 0) {
    return [];
  }
  const batchIds = enrolments.map((enrolment) => enrolment.batchId);
  const enrolmentIds = enrolments.map((enrolment) => enrolment.id);
  const [batches, history] = await Promise.all([
    selectBatches(scope).where('batches.id', 'in', batchIds).execute(),
    getPaymentHistory(scope, enrolmentIds),
  ]);
  return enrolments.flatMap((enrolment) => {
    const batch = batches.find(({ id }) => id === enrolment.batchId);
    return batch ? toEnrolmentView(scope, { enrolment, batch }, history) : [];
  });
}

/** Newest first. A hold that ended with no money received is not listed. */
export async function listEnrolments(
  scope: DatabaseScope,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<EnrolmentView>> {
  const query = scope.database
    .selectFrom('enrolments')
    .selectAll()
    .where('userId', '=', userId)
    .where((eb) =>
      eb.or([
        eb('status', '<>', 'cancelled'),
        eb('cancelReason', 'not in', ['hold_expired', 'hold_released']),
        eb.exists(
          eb
            .selectFrom('payments')
            .whereRef('payments.enrolmentId', '=', 'enrolments.id')
            .where('payments.status', '=', 'succeeded'),
        ),
      ]),
    );
  const page = await fetchPage(
    query,
    { columns: ['createdAt', 'id'], direction: 'desc' },
    pageQuery,
  );
  return { ...page, items: await buildEnrolmentViews(scope, page.items) };
}
