import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { contactSchema } from '../users/contacts.ts';
import { userSchema } from '../users/schemas.ts';
import { toUserView } from '../users/users.ts';
import { linkContact } from './link-contact.ts';
import { requestCode } from './request-code.ts';
import { contactCodeSchema, sessionSchema, verifyCodeSchema } from './schemas.ts';
import { deleteSession } from './sessions.ts';
import { verifyCode } from './verify-code.ts';

export const authRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/request-code',
      operationId: 'requestCode',
      access: 'public',
      body: z.object({ contact: contactSchema }),
    },
    ({ context, body, request }) => requestCode(context, body.contact, request.ip ?? 'unknown'),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/auth/verify',
      operationId: 'verifyCode',
      access: 'public',
      body: verifyCodeSchema,
      response: sessionSchema,
    },
    ({ context, body }) => verifyCode(context, body),
  ),

  defineRoute(
    { method: 'post', path: '/auth/sign-out', operationId: 'signOut', access: 'user' },
    ({ context, user }) => deleteSession(context, user.sessionId),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/me/contacts',
      operationId: 'linkContact',
      access: 'user',
      body: contactCodeSchema,
      response: userSchema,
    },
    async ({ context, user, body }) =>
      toUserView(context, await linkContact(context, user.id, body)),
  ),
];
