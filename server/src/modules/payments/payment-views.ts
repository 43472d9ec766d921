import { buildAnyOf } from '../../database/any-of.ts';
import { fetchPage, type Page, type PageQuery } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import type { Payment } from './payments.ts';
import type { PaymentView, RefundView } from './schemas.ts';

function toPaymentView(
  payment: Payment,
  { receiptNo, voidedAt }: { receiptNo: string | null; voidedAt: Date | null },
  refunds: RefundView[],
): PaymentView {
  return {
    ...payment,
    receiptNo,
    isVoid: voidedAt !== null,
    receiptPdfPath: receiptNo && `/payments/${payment.id}/receipt`,
    refunds: refunds.filter((refund) => refund.paymentId === payment.id),
  };
}

function listRefunds(scope: DatabaseScope, paymentIds: string[]): Promise<RefundView[]> {
  return scope.database
    .selectFrom('refunds')
    .selectAll()
    .where('paymentId', '=', buildAnyOf(paymentIds))
    .orderBy('id')
    .execute();
}

export async function buildPaymentView(
  scope: DatabaseScope,
  payment: Payment,
): Promise<PaymentView> {
  if (payment.status !== 'succeeded') {
    return toPaymentView(payment, { receiptNo: null, voidedAt: null }, []);
  }
  const receipt = await scope.database
    .selectFrom('receipts')
    .leftJoin('paymentVoids', 'paymentVoids.paymentId', 'receipts.paymentId')
    .select(['receiptNo', 'voidedAt'])
    .where('receipts.paymentId', '=', payment.id)
    .executeTakeFirstOrThrow();
  return toPaymentView(payment, receipt, await listRefunds(scope, [payment.id]));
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
    .leftJoin('paymentVoids', 'paymentVoids.paymentId', 'payments.id')
    .selectAll('payments')
    .select(['receiptNo', 'voidedAt'])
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
    items: items.map((row) => toPaymentView(row, row, refunds)),
    nextCursor,
  };
}
