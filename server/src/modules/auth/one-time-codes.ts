import { subMinutes } from 'date-fns/subMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { randomInt } from 'node:crypto';
import type { Context } from '../../context.ts';
import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { FieldRuleError, RateLimitError } from '../../errors.ts';
import { hashWithKey } from '../../hashing.ts';
import type { Contact } from '../users/contacts.ts';

export const CODE_LIFETIME_MINUTES = 10;
const RESEND_WAIT_SECONDS = 30;
const MAX_FAILURE_COUNT = 5;

export interface HashedCode {
  contactHash: string;
  codeHash: string;
}

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function hashCode(context: Context, contact: Contact, code: string): HashedCode {
  const { secretKey } = context.config;
  return {
    contactHash: hashWithKey(secretKey, contact.value),
    codeHash: hashWithKey(secretKey, `${contact.value}:${code}`),
  };
}

/** Replaces the contact's previous code, unless that one is under 30 seconds old. */
export async function saveCode(scope: DatabaseScope, hashedCode: HashedCode): Promise<void> {
  const row = { ...hashedCode, failureCount: 0, createdAt: scope.clock.now() };
  const saved = await scope.database
    .insertInto('oneTimeCodes')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .column('contactHash')
        .doUpdateSet(row)
        .where('oneTimeCodes.createdAt', '<=', subSeconds(row.createdAt, RESEND_WAIT_SECONDS)),
    )
    .returning('contactHash')
    .executeTakeFirst();
  if (!saved) {
    throw new RateLimitError(
      `We have just sent a code. Wait ${RESEND_WAIT_SECONDS} seconds before asking for another.`,
      RESEND_WAIT_SECONDS,
    );
  }
}

function createExpiredCodeError(): FieldRuleError {
  return new FieldRuleError(
    'code_expired',
    'code',
    'This code no longer works. Ask for a new one.',
  );
}

/** Throws unless the code is right. A wrong code uses one try; a right one stays valid. */
export async function checkCode(scope: DatabaseScope, hashedCode: HashedCode): Promise<void> {
  const isMatch = await runInTransaction(scope, async (transaction) => {
    // The row lock makes concurrent guesses count one by one.
    const stored = await transaction.database
      .selectFrom('oneTimeCodes')
      .select('codeHash')
      .where('contactHash', '=', hashedCode.contactHash)
      .where('createdAt', '>', subMinutes(scope.clock.now(), CODE_LIFETIME_MINUTES))
      .where('failureCount', '<', MAX_FAILURE_COUNT)
      .forUpdate()
      .executeTakeFirstOrThrow(createExpiredCodeError);
    if (stored.codeHash === hashedCode.codeHash) {
      return true;
    }
    await recordCodeFailure(transaction, hashedCode);
    return false;
  });
  if (!isMatch) {
    throw new FieldRuleError(
      'code_incorrect',
      'code',
      'That code is not right. Check it and try again.',
    );
  }
}

/** Uses one of the code's five tries, and throws when none is left. */
export async function recordCodeFailure(
  scope: DatabaseScope,
  hashedCode: HashedCode,
): Promise<void> {
  await scope.database
    .updateTable('oneTimeCodes')
    .set((eb) => ({ failureCount: eb('failureCount', '+', 1) }))
    .where('contactHash', '=', hashedCode.contactHash)
    .where('failureCount', '<', MAX_FAILURE_COUNT)
    .returning('failureCount')
    .executeTakeFirstOrThrow(createExpiredCodeError);
}

/** Returns whether the code existed. */
export async function deleteCode(scope: DatabaseScope, hashedCode: HashedCode): Promise<boolean> {
  const { numDeletedRows } = await scope.database
    .deleteFrom('oneTimeCodes')
    .where('contactHash', '=', hashedCode.contactHash)
    .where('codeHash', '=', hashedCode.codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Of several requests that passed `checkCode` together, only one gets past this. */
export async function consumeCode(
  transaction: TransactionScope,
  hashedCode: HashedCode,
): Promise<void> {
  if (!(await deleteCode(transaction, hashedCode))) {
    throw createExpiredCodeError();
  }
}

export async function deleteExpiredCodes(scope: DatabaseScope): Promise<void> {
  await scope.database
    .deleteFrom('oneTimeCodes')
    .where('createdAt', '<', subMinutes(scope.clock.now(), CODE_LIFETIME_MINUTES))
    .execute();
}
