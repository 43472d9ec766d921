import type { Context } from '../../context.ts';
import { fetchPage, mapPage, type Page, type PageQuery } from '../../database/paging.ts';
import { countDaysBetween, toDate } from '../../formats/calendar.ts';
import type { QueuedRefund } from './schemas.ts';

/** Open refunds are listed oldest first, and paid ones newest first. */
export async function listQueuedRefunds(
  context: Context,
  { state, ...pageQuery }: PageQuery & { state: 'open' | 'refunded' },
): Promise<Page<QueuedRefund>> {
  const query = context.database
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .innerJoin('receipts', 'receipts.paymentId', 'payments.id')
    .innerJoin('users', 'users.id', 'payments.userId')
    .selectAll('refunds')
    .select(['userId', 'fullName as studentName', 'description', 'receiptNo', 'gatewayRef'])
    .where('refunds.status', state === 'open' ? '<>' : '=', 'refunded');
  const page = await fetchPage(
    query,
    state === 'open'
      ? { columns: ['refunds.createdAt', 'refunds.id'], direction: 'asc' }
      : { columns: ['refunds.refundedAt', 'refunds.id'], direction: 'desc' },
    pageQuery,
  );
  return mapPage(page, (refund) => ({
    ...refund,
    daysWaiting: countDaysBetween(
      toDate(refund.createdAt),
      toDate(refund.refundedAt ?? context.clock.now()),
    ),
    canUseGateway: refund.gatewayRef !== null && context.paymentGateway !== undefined,
  }));
}
