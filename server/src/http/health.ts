import { sql } from 'kysely';
import { z } from 'zod';
import { ServiceUnavailableError } from '../errors.ts';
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
    try {
      await sql`select 1`.execute(context.database);
    } catch (error) {
      throw new ServiceUnavailableError('The database is not answering', error);
    }
    return { status: 'ok' };
  },
);
