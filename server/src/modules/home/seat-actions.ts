import type { DatabaseScope } from '../../database/transaction.ts';
import { formatInstant } from '../../formats/calendar.ts';
import { formatBatchName, selectBatches } from '../catalogue/batches.ts';
import { SEAT_TAKEN_STATUSES } from '../enrolments/enrolments.ts';
import { listWaitlistEntries } from '../waitlist/waitlist-views.ts';
import type { ActionItem } from './schemas.ts';

export async function listOfferActions(
  scope: DatabaseScope,
  userId: string,
): Promise<ActionItem[]> {
  const entries = await listWaitlistEntries(scope, userId);
  return entries.flatMap(({ offerExpiresAt, ...entry }) => {
    if (!offerExpiresAt) {
      return [];
    }
    return {
      id: entry.batchId,
      badge: { label: 'Seat offered', tone: 'warning' },
      title: formatBatchName(entry),
      reason: `It is kept for you until ${formatInstant(offerExpiresAt)}.`,
      buttonLabel: 'Accept offer',
      link: `/checkout/${entry.batchId}`,
    };
  });
}

export async function listCancelledBatchActions(
  scope: DatabaseScope,
  userId: string,
): Promise<ActionItem[]> {
  const bookings = await selectBatches(scope)
    .innerJoin('enrolments', 'enrolments.batchId', 'batches.id')
    .select('enrolments.id as enrolmentId')
    .where('userId', '=', userId)
    .where('enrolments.status', 'in', SEAT_TAKEN_STATUSES)
    .where('batches.status', '=', 'cancelled')
    .execute();
  return bookings.map((booking) => ({
    id: booking.enrolmentId,
    badge: { label: 'Batch cancelled', tone: 'error' },
    title: formatBatchName(booking),
    reason: 'Choose a free transfer or a full refund.',
    buttonLabel: 'Choose',
    link: `/enrolments/${booking.enrolmentId}`,
  }));
}
