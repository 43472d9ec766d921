import { z } from 'zod';
import { runInTransaction } from '../../database/transaction.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.ts';
import { roleSchema, userParamsSchema } from './schemas.ts';
import { setUserRole } from './staff-roles.ts';
import { listRoleHolders, roleHolderSchema } from './staff-search.ts';

export const staffRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/users',
      operationId: 'listRoleHolders',
      access: 'admin',
      query: pageQuerySchema.extend({ search: z.string().trim().max(254).default('') }),
      response: createPageSchema(roleHolderSchema),
    },
    ({ context, query }) => listRoleHolders(context, query),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/admin/users/{userId}/role',
      operationId: 'setUserRole',
      access: 'admin',
      params: userParamsSchema,
      body: z.object({ role: roleSchema }),
    },
    ({ context, user, params, body }) =>
      runInTransaction(context, (transaction) =>
        setUserRole(transaction, { ...params, ...body, actorId: user.id }),
      ),
  ),
];
