import { subDays } from 'date-fns/subDays';
import { BusinessRuleError } from '../errors.ts';
import { runInTransaction, type DatabaseScope, type TransactionScope } from './transaction.ts';

const KEY_RETENTION_DAYS = 7;

export interface IdempotencyKey {
  userId: string;
  key: string;
  requestHash: string;
}

export interface IdempotentResult<Resource> {
  resourceId: string;
  /** Undefined for a repeated request. */
  created?: Resource;
}

/**
 * Runs `createResource` in a transaction, at most once for `idempotencyKey`. The callback gives
 * its new row the id `resourceId`, which a repeated request receives again. The key commits with
 * that row, so a failed or interrupted request leaves it unused.
 */
export function runIdempotently<Resource>(
  scope: DatabaseScope,
  idempotencyKey: IdempotencyKey,
  createResource: (transaction: TransactionScope, resourceId: string) => Promise<Resource>,
): Promise<IdempotentResult<Resource>> {
  return runInTransaction(scope, async (transaction) => {
    // A concurrent repeat waits here, on the primary key, until the first request ends.
    const inserted = await transaction.database
      .insertInto('idempotencyKeys')
      .values({ ...idempotencyKey, createdAt: scope.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('resourceId')
      .executeTakeFirst();
    if (!inserted) {
      return { resourceId: await getStoredResourceId(transaction, idempotencyKey) };
    }
    const { resourceId } = inserted;
    return { resourceId, created: await createResource(transaction, resourceId) };
  });
}

async function getStoredResourceId(
  transaction: TransactionScope,
  { userId, key, requestHash }: IdempotencyKey,
): Promise<string> {
  const stored = await transaction.database
    .selectFrom('idempotencyKeys')
    .select(['resourceId', 'requestHash'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  if (stored.requestHash !== requestHash) {
    throw new BusinessRuleError(
      'idempotency_key_reused',
      'This request was already sent with different details',
    );
  }
  return stored.resourceId;
}

export async function deleteExpiredIdempotencyKeys(scope: DatabaseScope): Promise<void> {
  await scope.database
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', subDays(scope.clock.now(), KEY_RETENTION_DAYS))
    .execute();
}
