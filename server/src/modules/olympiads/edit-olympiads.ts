import { isConstraintViolation } from '../../database/constraints.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { formatRupees } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { getEdition } from './editions.ts';
import type { Edition, OlympiadInput } from './schemas.ts';

const REGISTRATION_CONSTRAINTS = [
  'payments_olympiad_id_fkey',
  'olympiad_entries_olympiad_id_fkey',
  'attempts_test_id_fkey',
];

export async function createOlympiad(
  transaction: TransactionScope,
  actorId: string,
  input: OlympiadInput,
): Promise<Edition> {
  const { id } = await transaction.database
    .insertInto('olympiads')
    .values(input)
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordAuditEvent(transaction, {
    actorId,
    action: 'olympiad.created',
    entityId: id,
    summary: `Created ${input.edition} with a fee of ${formatRupees(input.fee)}`,
  });
  return getEdition(transaction, id);
}

export async function updateOlympiad(
  transaction: TransactionScope,
  actorId: string,
  olympiadId: string,
  input: OlympiadInput,
): Promise<Edition> {
  await transaction.database
    .updateTable('olympiads')
    .set(input)
    .where('id', '=', olympiadId)
    .execute();
  await recordAuditEvent(transaction, {
    actorId,
    action: 'olympiad.updated',
    entityId: olympiadId,
    summary: `Edited ${input.edition}, whose fee is ${formatRupees(input.fee)}`,
  });
  return getEdition(transaction, olympiadId);
}

/** Deletes an edition and its paper, unless someone has begun to register. */
export async function deleteOlympiad(
  transaction: TransactionScope,
  actorId: string,
  olympiadId: string,
): Promise<void> {
  const { edition } = await getEdition(transaction, olympiadId);
  try {
    await transaction.database.deleteFrom('olympiads').where('id', '=', olympiadId).execute();
  } catch (error) {
    throw REGISTRATION_CONSTRAINTS.some((name) => isConstraintViolation(error, name))
      ? new BusinessRuleError(
          'olympiad_in_use',
          'An edition with entries or payments cannot be deleted',
        )
      : error;
  }
  await recordAuditEvent(transaction, {
    actorId,
    action: 'olympiad.deleted',
    entityId: olympiadId,
    summary: `Deleted ${edition}`,
  });
}
