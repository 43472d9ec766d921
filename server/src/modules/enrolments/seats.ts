import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import type { BatchStatus } from '../../database/generated/tables.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { formatInstant, getStartOfDate } from '../../formats/calendar.ts';
import { formatBatchName, getBatch, isOpenForBooking, lockBatch } from '../catalogue/batches.ts';
import { notifyUser } from '../notifications/create-notification.ts';
import {
  findActiveEntry,
  findFirstWaitingEntry,
  markEntryClosed,
  markEntryOffered,
  type UserBatch,
  type WaitlistEntry,
} from '../waitlist/waitlist-entries.ts';
import { changeSeatCounters } from './seat-counters.ts';

const OFFER_HOURS = 12;

const ONLINE_BOOKABLE_STATUSES: BatchStatus[] = ['open', 'full'];

/** The office can also fill a batch that is closed to online booking. */
export const OFFICE_BOOKABLE_STATUSES: BatchStatus[] = ['open', 'full', 'closed'];

type SeatKind = 'held' | 'taken';

/** Takes the seat that the waitlist offered this user, or else a free one. False if there is none. */
export async function claimSeat(
  transaction: TransactionScope,
  claimant: UserBatch,
  kind: SeatKind,
  requiredStatuses: BatchStatus[] = ONLINE_BOOKABLE_STATUSES,
): Promise<boolean> {
  const entry = await lockActiveEntry(transaction, claimant);
  // An offered seat already counts as held.
  const offeredCount = entry?.status === 'offered' ? 1 : 0;
  const change = kind === 'held' ? { held: 1 - offeredCount } : { held: -offeredCount, taken: 1 };
  const isClaimed = await changeSeatCounters(transaction, claimant.batchId, {
    ...change,
    requiredStatuses,
  });
  if (isClaimed && entry) {
    await markEntryClosed(transaction, entry.id, 'used');
  }
  return isClaimed;
}

/** `claimSeat` for an online booking by a user who is known not to be on the waitlist. */
export function claimFreeSeat(
  transaction: TransactionScope,
  batchId: string,
  kind: SeatKind,
): Promise<boolean> {
  return changeSeatCounters(transaction, batchId, {
    [kind]: 1,
    requiredStatuses: ONLINE_BOOKABLE_STATUSES,
  });
}

/** Locks the batch only if the user is on its waitlist, which few are. */
export async function lockActiveEntry(
  transaction: TransactionScope,
  userBatch: UserBatch,
): Promise<WaitlistEntry | undefined> {
  if (!(await findActiveEntry(transaction, userBatch))) {
    return undefined;
  }
  await lockBatch(transaction, userBatch.batchId);
  return findActiveEntry(transaction, userBatch);
}

export async function confirmHeldSeat(
  transaction: TransactionScope,
  batchId: string,
): Promise<void> {
  await changeSeatCounters(transaction, batchId, { held: -1, taken: 1 });
}

export async function releaseSeat(
  transaction: TransactionScope,
  batchId: string,
  kind: SeatKind,
): Promise<void> {
  await changeSeatCounters(transaction, batchId, { [kind]: -1 });
  await offerFreeSeats(transaction, batchId);
}

/** Offers each free seat to the next user on the waitlist. Needs the batch's lock. */
export async function offerFreeSeats(
  transaction: TransactionScope,
  batchId: string,
): Promise<void> {
  let entry = await findFirstWaitingEntry(transaction, batchId);
  while (entry && (await offerSeat(transaction, entry))) {
    entry = await findFirstWaitingEntry(transaction, batchId);
  }
}

async function offerSeat(transaction: TransactionScope, entry: WaitlistEntry): Promise<boolean> {
  const batch = await getBatch(transaction, entry.batchId);
  if (
    !isOpenForBooking(transaction, batch) ||
    !(await changeSeatCounters(transaction, batch.id, { held: 1 }))
  ) {
    return false;
  }
  const expiresAt = min([
    addHours(transaction.clock.now(), OFFER_HOURS),
    getStartOfDate(batch.startDate),
  ]);
  await markEntryOffered(transaction, entry.id, expiresAt);
  await notifyUser(transaction, entry.userId, {
    topic: 'batch',
    title: 'A seat is free for you',
    body: `We are keeping a seat in the ${formatBatchName(batch)} for you until ${formatInstant(expiresAt)}.`,
    link: `/checkout/${batch.id}`,
  });
  return true;
}
