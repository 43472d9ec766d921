import type { Selectable } from 'kysely';
import type { MembershipPlan } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';

export function getMembershipPlan(scope: DatabaseScope): Promise<Selectable<MembershipPlan>> {
  return scope.database.selectFrom('membershipPlan').selectAll().executeTakeFirstOrThrow();
}
