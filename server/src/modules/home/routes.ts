import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { batchSchema } from '../catalogue/schemas.ts';
import { listUpcomingBatches } from './upcoming-batches.ts';

export const homeRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/home',
      operationId: 'getHome',
      access: 'optional',
      response: z.object({ upcomingBatches: z.array(batchSchema) }).meta({ id: 'Home' }),
    },
    async ({ context, user }) => ({ upcomingBatches: await listUpcomingBatches(context, user) }),
  ),
];
