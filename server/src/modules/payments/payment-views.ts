import { fetchPage, type Page, type PageQuery } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import type { Payment } from './payments.ts';
import type { PaymentView, RefundView } from './schemas.ts';

function toPaymentView(
  payment: Payment,
  receiptNo: string | null,
  refunds: RefundView[],
): PaymentView {
  return {
    ...payment,
    receiptNo,
    receiptPdfPath: receiptNo && `/payments/${payment.id}/receipt`,
    refunds: refunds.filter((refund) => refund.paymentId === payment.id),
  };
}

function listRefunds(scope: DatabaseScope, paymentIds: string[]): Promise<RefundView[]> {
  return scope.database
    .selectFrom('refunds')
    .selectAll()
    .where((eb) => eb('paymentId', '=', eb.fn.any(eb.val(paymentIds))))
    .orderBy('id')
    .execute();
}

export async function buildPaymentView(
  scope: DatabaseScope,
  payment: Payment,
): Promise<PaymentView> {
  if (payment.status !== 'succeeded') {
    return toPaymentView(payment, null, []);
  }
  const { receiptNo } = await scope.database
    .selectFrom('receipts')
    .select('receiptNo')
    .where('paymentId', '=', payment.id)
    .executeTakeFirstOrThrow();
  return toPaymentView(payment, receiptNo, await listRefunds(scope, [payment.id]));
}

/** Lists the user's succeeded payments, newest first. */
export async function listReceipts(
  scope: DatabaseScope,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<PaymentView>> {
  const query = scope.database
    .selectFrom('payments')
    .innerJoin('receipts', 'receipts.paymentId', 'payments.id')
    .selectAll('payments')
    .select('receiptNo')
    .where('userId', '=', userId);
  const { items, nextCursor } = await fetchPage(
    query,
    { columns: ['issuedAt', 'payments.id'], direction: 'desc' },
    pageQuery,
  );
  const refunds = await listRefunds(
    scope,
    items.map((payment) => payment.id),
  );
  return {
    items: items.map((payment) => toPaymentView(payment, payment.receiptNo, refunds)),
    nextCursor,
  };
}
