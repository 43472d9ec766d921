import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import type { UserRole } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { generateToken, hashText } from '../../hashing.ts';

// Students are at sea for months. The lifetime follows the current role, not the role at sign-in.
const SESSION_DAYS: Record<UserRole, number> = { student: 365, faculty: 30, admin: 30 };

export interface SessionUser {
  id: string;
  role: UserRole;
  memberUntil: string | null;
  sessionId: string;
}

export async function createSession(scope: DatabaseScope, userId: string): Promise<string> {
  const token = generateToken();
  await scope.database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashText(token), createdAt: scope.clock.now() })
    .execute();
  return token;
}

export async function findSessionUser(
  scope: DatabaseScope,
  token: string,
): Promise<SessionUser | undefined> {
  const session = await scope.database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'role', 'memberUntil', 'sessions.id as sessionId', 'sessions.createdAt'])
    .where('tokenHash', '=', hashText(token))
    .executeTakeFirst();
  if (!session || addDays(session.createdAt, SESSION_DAYS[session.role]) <= scope.clock.now()) {
    return undefined;
  }
  return session;
}

export async function deleteSession(scope: DatabaseScope, sessionId: string): Promise<void> {
  await scope.database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteExpiredSessions(scope: DatabaseScope): Promise<void> {
  await scope.database
    .deleteFrom('sessions')
    .where('createdAt', '<', subDays(scope.clock.now(), SESSION_DAYS.student))
    .execute();
}
