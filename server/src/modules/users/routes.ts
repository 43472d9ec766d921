import { defineRoute } from '../../http/route.ts';
import { profileInputSchema, userSchema } from './schemas.ts';
import { updateProfile } from './update-profile.ts';
import { getUser, toUserView } from './users.ts';

export const userRoutes = [
  defineRoute(
    { method: 'get', path: '/me', operationId: 'getMe', access: 'user', response: userSchema },
    async ({ context, user }) => toUserView(context, await getUser(context, user.id)),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/me/profile',
      operationId: 'updateProfile',
      access: 'user',
      body: profileInputSchema,
      response: userSchema,
    },
    async ({ context, user, body }) =>
      toUserView(context, await updateProfile(context, user.id, body)),
  ),
];
