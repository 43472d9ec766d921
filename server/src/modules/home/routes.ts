import { defineRoute } from '../../http/route.ts';
import { getAdminHome } from './admin-home.ts';
import { getHome } from './home.ts';
import { adminHomeSchema, homeSchema } from './schemas.ts';

export const homeRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/home',
      operationId: 'getHome',
      access: 'optional',
      response: homeSchema,
    },
    ({ context, user }) => getHome(context, user),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/admin/home',
      operationId: 'getAdminHome',
      access: 'admin',
      response: adminHomeSchema,
    },
    ({ context }) => getAdminHome(context),
  ),
];
