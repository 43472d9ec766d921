import { sql } from 'kysely';
import type { TransactionScope } from '../../database/transaction.ts';

/** The month of a row of `receipts`, as YYYY-MM. */
export const RECEIPT_MONTH = sql`to_char(issued_at at time zone 'Asia/Kolkata', 'YYYY-MM')`;

/** The only writer of `monthlyCollections`. A void changes the month in which its receipt was issued. */
export async function updateMonthlyCollection(
  transaction: TransactionScope,
  paymentId: string,
  receiptEvent: 'issued' | 'voided',
): Promise<void> {
  await sql`
    insert into monthly_collections (month, amount)
    select ${RECEIPT_MONTH}, amount * ${receiptEvent === 'issued' ? 1 : -1}
    from receipts join payments on payments.id = payment_id
    where payment_id = ${paymentId}
    on conflict (month) do update set amount = monthly_collections.amount + excluded.amount
  `.execute(transaction.database);
}
