import type { Sweep } from '../../jobs/task.ts';
import { expireHolds } from '../enrolments/release-holds.ts';
import { expireOffers } from '../enrolments/waitlist-changes.ts';
import { syncProcessingRefunds } from '../payments/pay-refund.ts';
import { reconcileDuePayments } from './reconcile-payments.ts';

export const settlementSweeps: Sweep[] = [
  { name: 'reconcile_payments', schedule: 'everyMinute', run: reconcileDuePayments },
  { name: 'expire_holds', schedule: 'everyMinute', run: (context) => expireHolds(context) },
  { name: 'expire_offers', schedule: 'everyMinute', run: (context) => expireOffers(context) },
  { name: 'sync_refunds', schedule: 'everyMinute', run: syncProcessingRefunds },
];
