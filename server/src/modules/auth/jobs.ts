import { deleteExpiredIdempotencyKeys } from '../../database/idempotency.ts';
import { deleteExpiredRateLimits } from '../../http/rate-limit.ts';
import type { Sweep } from '../../jobs/task.ts';
import { deleteExpiredCodes } from './one-time-codes.ts';
import { deleteExpiredSessions } from './sessions.ts';

export const authSweeps: Sweep[] = [
  {
    name: 'delete_expired_records',
    schedule: 'daily',
    async run(context) {
      await deleteExpiredCodes(context);
      await deleteExpiredSessions(context);
      await deleteExpiredRateLimits(context);
      await deleteExpiredIdempotencyKeys(context);
    },
  },
];
