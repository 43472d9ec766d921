import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
} from '../../http/schemas.ts';
import { userSchema } from '../users/schemas.ts';
import { toUserView } from '../users/users.ts';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './inbox.ts';
import { registerPushToken } from './push.ts';
import { notificationSchema, notificationSettingsSchema } from './schemas.ts';
import { updateNotificationSettings } from './update-settings.ts';

export const notificationRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/notifications',
      operationId: 'listNotifications',
      access: 'user',
      query: pageQuerySchema,
      response: createPageSchema(notificationSchema),
    },
    ({ context, user, query }) => listNotifications(context, user.id, query),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/notifications/read',
      operationId: 'markAllNotificationsRead',
      access: 'user',
    },
    ({ context, user }) => markAllNotificationsRead(context, user.id),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/notifications/{notificationId}/read',
      operationId: 'markNotificationRead',
      access: 'user',
      params: z.object({ notificationId: idSchema }),
    },
    ({ context, user, params }) => markNotificationRead(context, user.id, params.notificationId),
  ),

  defineRoute(
    {
      method: 'patch',
      path: '/me/notification-settings',
      operationId: 'updateNotificationSettings',
      access: 'user',
      body: notificationSettingsSchema,
      response: userSchema,
    },
    async ({ context, user, body }) =>
      toUserView(context, await updateNotificationSettings(context, user.id, body)),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/me/push-token',
      operationId: 'registerPushToken',
      access: 'user',
      body: z.object({ token: createTextSchema(512) }),
    },
    ({ context, user, body }) => registerPushToken(context, user.sessionId, body.token),
  ),
];
