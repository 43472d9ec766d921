import type { Selectable } from 'kysely';
import type { Institute } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';

export function getInstitute(scope: DatabaseScope): Promise<Selectable<Institute>> {
  return scope.database.selectFrom('institute').selectAll().executeTakeFirstOrThrow();
}
