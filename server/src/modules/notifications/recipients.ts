import type { SelectQueryBuilder } from 'kysely';
import type { DB, NotificationTopic } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { addMonthsToDate, getToday } from '../../formats/calendar.ts';

const ADULT_AGE_MONTHS = 18 * 12;

export type RecipientQuery = SelectQueryBuilder<DB, 'users', object>;

export function getLatestAdultDob(scope: DatabaseScope): string {
  return addMonthsToDate(getToday(scope.clock), -ADULT_AGE_MONTHS);
}

/** The users whose inbox may receive `topic`. Offers reach only adults who opted in. */
export function selectRecipients(scope: DatabaseScope, topic: NotificationTopic): RecipientQuery {
  const users = scope.database.selectFrom('users').where('erasedAt', 'is', null);
  return topic === 'offer'
    ? users.where('acceptsOffers', '=', true).where('dob', '<=', getLatestAdultDob(scope))
    : users;
}
