import type { Request } from 'express';
import type { Context } from '../context.ts';
import type { UserRole } from '../database/generated/tables.ts';
import { ForbiddenError, UnauthenticatedError } from '../errors.ts';
import { findSessionUser, type SessionUser } from '../modules/auth/sessions.ts';
import type { Access } from './route.ts';

const ALLOWED_ROLES: Record<Exclude<Access, 'public'>, UserRole[]> = {
  optional: ['student', 'faculty', 'admin'],
  user: ['student', 'faculty', 'admin'],
  faculty: ['faculty', 'admin'],
  admin: ['admin'],
};

export async function authorizeRequest(
  context: Context,
  request: Request,
  access: Access,
): Promise<SessionUser | undefined> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (access === 'public' || (access === 'optional' && !token)) {
    return undefined;
  }
  const user = token ? await findSessionUser(context, token) : undefined;
  if (!user) {
    throw new UnauthenticatedError();
  }
  if (!ALLOWED_ROLES[access].includes(user.role)) {
    throw new ForbiddenError();
  }
  return user;
}
