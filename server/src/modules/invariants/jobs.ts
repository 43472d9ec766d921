import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { getToday } from '../../formats/calendar.ts';
import type { Sweep } from '../../jobs/task.ts';
import { notifyAdmins } from '../notifications/create-notification.ts';
import { findInvariantViolations } from './check-invariants.ts';

async function reportInvariantViolations(context: Context): Promise<void> {
  const violations = await findInvariantViolations(context);
  if (violations.length === 0) {
    return;
  }
  context.logger.error({ violations }, 'Invariant check failed');
  await runInTransaction(context, (transaction) =>
    notifyAdmins(transaction, {
      title: 'The daily check of the books failed',
      body: `Seat, fee, coin or receipt figures that do not add up: ${violations.length}. Ask whoever runs the server to look into it today.`,
      link: '/admin',
      deduplicationKey: `invariants:${getToday(context.clock)}`,
    }),
  );
}

export const invariantSweeps: Sweep[] = [
  { name: 'check_invariants', schedule: 'daily', run: reportInvariantViolations },
];
