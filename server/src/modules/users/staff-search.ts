import { z } from 'zod';
import { fetchPage, mapPage, type Page, type PageQuery } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { idSchema } from '../../http/schemas.ts';
import { parseContact } from './contacts.ts';
import { buildNameFilter } from './name-search.ts';
import { roleSchema } from './schemas.ts';

export const roleHolderSchema = z
  .object({
    id: idSchema,
    fullName: z.string(),
    role: roleSchema,
    email: z.string().nullable(),
    mobile: z.string().nullable(),
  })
  .meta({ id: 'RoleHolder' });

/**
 * Lists the staff, or with `search` any user by name or whole contact. Unverified contacts are
 * neither matched nor shown, because anyone can type a colleague's number at sign-up.
 */
export async function listRoleHolders(
  scope: DatabaseScope,
  { search, ...pageQuery }: PageQuery & { search: string },
): Promise<Page<z.infer<typeof roleHolderSchema>>> {
  const contact = parseContact(search);
  let query = scope.database.selectFrom('users').selectAll().where('erasedAt', 'is', null);
  if (contact) {
    query = query
      .where(contact.kind, '=', contact.value)
      .where(`${contact.kind}Status`, '<>', 'unverified');
  } else if (search) {
    query = query.where((eb) => buildNameFilter(eb, search));
  } else {
    query = query.where('role', '<>', 'student');
  }
  const page = await fetchPage(query, { columns: ['fullName', 'id'], direction: 'asc' }, pageQuery);
  return mapPage(page, (user) => ({
    ...user,
    email: user.emailStatus === 'unverified' ? null : user.email,
    mobile: user.mobileStatus === 'unverified' ? null : user.mobile,
  }));
}
