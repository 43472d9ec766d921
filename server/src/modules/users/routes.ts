import { defineRoute } from '../../http/route.ts';
import { userSchema } from './schemas.ts';
import { getUser, toUserView } from './users.ts';

export const userRoutes = [
  defineRoute(
    { method: 'get', path: '/me', operationId: 'getMe', access: 'user', response: userSchema },
    async ({ context, user }) => toUserView(context, await getUser(context, user.id)),
  ),
];
