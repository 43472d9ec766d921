import type { Insertable, Selectable } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import type { Courses } from '../src/database/generated/tables.ts';
import { runInTransaction, type DatabaseScope } from '../src/database/transaction.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import { changeCoinBalance } from '../src/modules/coins/coins.ts';
import { createUser, type NewUser } from '../src/modules/users/create-user.ts';
import type { User } from '../src/modules/users/users.ts';

function generateSuffix(): string {
  return randomBytes(4).toString('hex');
}

export async function createSignedInUser(
  scope: DatabaseScope,
  { coinBalance = 0, ...overrides }: Partial<NewUser> = {},
): Promise<User & { token: string }> {
  const user = await createUser(scope, {
    fullName: 'Arjun Nair',
    dob: '1996-04-12',
    email: `user-${generateSuffix()}@example.com`,
    emailStatus: 'verified',
    ...overrides,
  });
  const reward = {
    userId: user.id,
    delta: coinBalance,
    reason: 'referral',
    refId: randomUUID(),
  } as const;
  await runInTransaction(scope, (transaction) => changeCoinBalance(transaction, reward));
  return { ...user, coinBalance, token: await createSession(scope, user.id) };
}

export function createCourse(
  scope: DatabaseScope,
  overrides: Partial<Insertable<Courses>> = {},
): Promise<Selectable<Courses>> {
  return scope.database
    .insertInto('courses')
    .values({
      code: generateSuffix().toUpperCase(),
      name: 'Enclosed Space Entry',
      category: 'advanced',
      description: 'Test, enter and rescue from enclosed spaces on board.',
      durationDays: 5,
      eligibility: 'Open to all ranks.',
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
