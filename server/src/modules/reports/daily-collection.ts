import type { DatabaseScope } from '../../database/transaction.ts';
import { addDaysToDate, getStartOfDate } from '../../formats/calendar.ts';
import { METHOD_LABELS } from '../payments/method-labels.ts';
import type { CollectionLine, CollectionReport, Subtotal } from './schemas.ts';

interface Interval {
  start: Date;
  end: Date;
}

function sumAmounts(lines: CollectionLine[]): number {
  return lines.reduce((total, line) => total + line.amount, 0);
}

function sumByLabel(
  lines: CollectionLine[],
  getLabel: (line: CollectionLine) => string,
): Subtotal[] {
  const labels = [...new Set(lines.map(getLabel))].sort();
  return labels.map((label) => ({
    label,
    amount: sumAmounts(lines.filter((line) => getLabel(line) === label)),
  }));
}

/** A receipt belongs to the day it was issued, void or not. A refund belongs to the day it was paid. */
export async function getCollectionReport(
  scope: DatabaseScope,
  date: string,
): Promise<CollectionReport> {
  const day = { start: getStartOfDate(date), end: getStartOfDate(addDaysToDate(date, 1)) };
  const [issued, refunds] = await Promise.all([
    listReceiptLines(scope, day),
    listRefundLines(scope, day),
  ]);
  const receipts = issued.filter((line) => line.kind === 'receipt');
  const voids = issued.filter((line) => line.kind === 'void');
  const officeReceipts = receipts.filter((line) => line.staffName !== null);
  return {
    collected: sumAmounts(receipts),
    refunded: sumAmounts(refunds),
    voided: sumAmounts(voids),
    byMethod: sumByLabel(receipts, (line) => line.methodLabel),
    byStaff: sumByLabel(officeReceipts, (line) => `${line.staffName} · ${line.methodLabel}`),
    lines: [...refunds, ...voids, ...receipts],
  };
}

async function listReceiptLines(
  scope: DatabaseScope,
  { start, end }: Interval,
): Promise<CollectionLine[]> {
  const rows = await scope.database
    .selectFrom('receipts')
    .innerJoin('payments', 'payments.id', 'receipts.paymentId')
    .innerJoin('users as student', 'student.id', 'payments.userId')
    .leftJoin('users as staff', 'staff.id', 'payments.recordedBy')
    .leftJoin('paymentVoids', 'paymentVoids.paymentId', 'payments.id')
    .select(['payments.id', 'userId', 'receiptNo', 'description', 'method', 'amount', 'voidedAt'])
    .select(['student.fullName as studentName', 'staff.fullName as staffName'])
    .where('issuedAt', '>=', start)
    .where('issuedAt', '<', end)
    .orderBy('receiptNo')
    .execute();
  return rows.map((row) => ({
    ...row,
    kind: row.voidedAt ? 'void' : 'receipt',
    methodLabel: METHOD_LABELS[row.method],
  }));
}

async function listRefundLines(
  scope: DatabaseScope,
  { start, end }: Interval,
): Promise<CollectionLine[]> {
  const rows = await scope.database
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .innerJoin('receipts', 'receipts.paymentId', 'payments.id')
    .innerJoin('users as student', 'student.id', 'payments.userId')
    .leftJoin('users as staff', 'staff.id', 'refunds.handledBy')
    .select([
      'refunds.id',
      'userId',
      'receiptNo',
      'description',
      'refunds.method',
      'refunds.amount',
    ])
    .select(['student.fullName as studentName', 'staff.fullName as staffName'])
    .where('refunds.status', '=', 'refunded')
    .where('refundedAt', '>=', start)
    .where('refundedAt', '<', end)
    .orderBy('refundedAt')
    .execute();
  return rows.map((row) => ({
    ...row,
    kind: 'refund',
    methodLabel: METHOD_LABELS[row.method ?? 'gateway'],
  }));
}
