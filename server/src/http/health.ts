import { sql } from 'kysely';
import { z } from 'zod';
import { defineRoute } from './route.ts';

export const healthRoute = defineRoute(
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    access: 'public',
    response: z.object({ status: z.string() }),
  },
  async ({ context }) => {
    await sql`select 1`.execute(context.database);
    return { status: 'ok' };
  },
);
