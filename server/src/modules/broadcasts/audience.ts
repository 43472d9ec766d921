import type { NotificationTopic } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { selectFollowers } from '../catalogue/followers.ts';
import { SEAT_TAKEN_STATUSES } from '../enrolments/enrolments.ts';
import { selectRecipients, type RecipientQuery } from '../notifications/recipients.ts';

/** A course's followers, a batch's students, or all users when neither id is set. */
interface Audience {
  topic: NotificationTopic;
  courseId?: string | null;
  batchId?: string | null;
}

export function selectAudience(
  scope: DatabaseScope,
  { topic, courseId, batchId }: Audience,
): RecipientQuery {
  const recipients = selectRecipients(scope, topic);
  if (courseId) {
    return recipients.where('id', 'in', selectFollowers(scope, courseId));
  }
  if (batchId) {
    const students = scope.database
      .selectFrom('enrolments')
      .select('userId')
      .where('batchId', '=', batchId)
      .where('status', 'in', SEAT_TAKEN_STATUSES);
    return recipients.where('id', 'in', students);
  }
  return recipients;
}

export async function countAudience(scope: DatabaseScope, audience: Audience): Promise<number> {
  const { count } = await selectAudience(scope, audience)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
