import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.ts';
import { countAudience } from './audience.ts';
import { listBroadcasts, sendBroadcast } from './broadcasts.ts';
import { broadcastInputSchema, broadcastSchema } from './schemas.ts';

export const broadcastRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/broadcasts',
      operationId: 'listBroadcasts',
      access: 'admin',
      query: pageQuerySchema,
      response: createPageSchema(broadcastSchema),
    },
    ({ context, query }) => listBroadcasts(context, query),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/broadcasts/preview',
      operationId: 'previewBroadcast',
      access: 'admin',
      body: broadcastInputSchema,
      response: z.object({ recipientCount: z.int() }),
    },
    async ({ context, body }) => ({ recipientCount: await countAudience(context, body) }),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/admin/broadcasts',
      operationId: 'sendBroadcast',
      access: 'admin',
      isIdempotent: true,
      body: broadcastInputSchema,
    },
    ({ context, user, body, idempotencyKey }) =>
      sendBroadcast(context, { actorId: user.id, idempotencyKey }, body),
  ),
];
