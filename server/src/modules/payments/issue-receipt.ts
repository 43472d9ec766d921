import type { TransactionScope } from '../../database/transaction.ts';
import { getFinancialYear, toDate } from '../../formats/calendar.ts';
import { getInstitute } from '../institute/institute.ts';
import { updateMonthlyCollection } from './monthly-collections.ts';

interface NewReceipt {
  paymentId: string;
  /** Null for an erased account. */
  payerName: string | null;
  /** Null unless the payment was applied to an enrolment. */
  balanceAfter: number | null;
}

/** Returns the receipt number. Call it late: it serialises all settlements until the commit. */
export async function issueReceipt(
  transaction: TransactionScope,
  newReceipt: NewReceipt,
): Promise<string> {
  const institute = await getInstitute(transaction);
  const issuedAt = transaction.clock.now();
  const receiptNo = await allocateReceiptNo(transaction, getFinancialYear(toDate(issuedAt)));
  await transaction.database
    .insertInto('receipts')
    .values({
      ...newReceipt,
      receiptNo,
      issuedAt,
      instituteName: institute.name,
      instituteAddress: institute.address,
      instituteGstin: institute.gstin,
    })
    .execute();
  await updateMonthlyCollection(transaction, newReceipt.paymentId, 'issued');
  return receiptNo;
}

// A counter row rolls back with its transaction; a PostgreSQL sequence would leave gaps.
async function allocateReceiptNo(
  transaction: TransactionScope,
  financialYear: string,
): Promise<string> {
  const { lastSequenceNumber } = await transaction.database
    .insertInto('receiptCounters')
    .values({ financialYear, lastSequenceNumber: 1 })
    .onConflict((conflict) =>
      conflict.column('financialYear').doUpdateSet((eb) => ({
        lastSequenceNumber: eb('receiptCounters.lastSequenceNumber', '+', 1),
      })),
    )
    .returning('lastSequenceNumber')
    .executeTakeFirstOrThrow();
  return `RC/${financialYear}/${String(lastSequenceNumber).padStart(6, '0')}`;
}
