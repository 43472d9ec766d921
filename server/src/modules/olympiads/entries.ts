import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { formatInstant } from '../../formats/calendar.ts';
import { assertPriceUnchanged } from '../payments/expected-price.ts';
import type { PaymentApplication } from '../payments/payment-application.ts';
import { createPayment, type NewPayment, type Payment } from '../payments/payments.ts';
import type { User } from '../users/users.ts';
import { acceptsEntry, getEdition } from './editions.ts';
import type { Edition } from './schemas.ts';

interface Entrant {
  olympiadId: string;
  userId: string;
}

function assertCanRegister(edition: Edition, expectedFee: number): void {
  if (!edition.isRegistrationOpen) {
    throw new BusinessRuleError(
      'registration_closed',
      edition.phase === 'announced'
        ? `Registration opens on ${formatInstant(edition.regOpens)}`
        : 'Registration is closed',
    );
  }
  assertPriceUnchanged(edition.fee, expectedFee);
}

/** Returns false when the user already has an entry. */
async function insertEntry(
  scope: DatabaseScope,
  entry: Entrant & { paymentId?: string },
): Promise<boolean> {
  const inserted = await scope.database
    .insertInto('olympiadEntries')
    .values(entry)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

export async function enterFreeOlympiad(scope: DatabaseScope, entrant: Entrant): Promise<void> {
  assertCanRegister(await getEdition(scope, entrant.olympiadId), 0);
  await insertEntry(scope, entrant);
}

/** `details.amount` is the fee that the student was shown. */
export async function createOlympiadPayment(
  transaction: TransactionScope,
  details: Omit<NewPayment, 'purpose' | 'description'> & Entrant,
): Promise<Payment> {
  const edition = await getEdition(transaction, details.olympiadId);
  assertCanRegister(edition, details.amount);
  if (edition.fee === 0) {
    throw new BusinessRuleError('nothing_to_pay', 'This Olympiad is free to enter');
  }
  const entry = await transaction.database
    .selectFrom('olympiadEntries')
    .select('id')
    .where('olympiadId', '=', edition.id)
    .where('userId', '=', details.userId)
    .executeTakeFirst();
  if (entry) {
    throw new BusinessRuleError('already_registered', 'Already registered for this Olympiad');
  }
  return createPayment(transaction, {
    ...details,
    purpose: 'olympiad',
    description: `${edition.edition} entry fee`,
  });
}

export async function applyOlympiadPayment(
  transaction: TransactionScope,
  student: User,
  { id: paymentId, olympiadId, amount, paidAt }: Payment & { paidAt: Date },
): Promise<PaymentApplication> {
  if (!olympiadId) {
    throw new Error(`Payment ${paymentId} has purpose olympiad but no olympiadId`);
  }
  const edition = await getEdition(transaction, olympiadId);
  if (student.erasedAt || !acceptsEntry(edition, paidAt, transaction.clock.now())) {
    return { appliedAmount: 0, refundReason: 'purchase_unavailable' };
  }
  const isInserted = await insertEntry(transaction, { olympiadId, userId: student.id, paymentId });
  return { appliedAmount: isInserted ? amount : 0, refundReason: 'excess_payment' };
}

/** Removes the entry that a voided payment bought, if it bought one. */
export async function removeOlympiadEntry(
  transaction: TransactionScope,
  paymentId: string,
): Promise<void> {
  // The lock waits for an attempt that is starting, because the attempt references the entry.
  const entrant = await transaction.database
    .selectFrom('olympiadEntries')
    .select(['olympiadId', 'userId'])
    .where('paymentId', '=', paymentId)
    .forUpdate()
    .executeTakeFirst();
  if (!entrant) {
    return;
  }
  const attempt = await transaction.database
    .selectFrom('attempts')
    .select('id')
    .where((eb) => eb.and(entrant))
    .executeTakeFirst();
  if (attempt) {
    throw new BusinessRuleError(
      'attempt_started',
      'This payment cannot be voided because the student has started the Olympiad',
    );
  }
  await transaction.database
    .deleteFrom('olympiadEntries')
    .where('paymentId', '=', paymentId)
    .execute();
}
