import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { formatDate, getToday } from '../../formats/calendar.ts';
import type { Sweep } from '../../jobs/task.ts';
import { listRelatedCourses } from '../catalogue/courses.ts';
import { notifyUser } from '../notifications/create-notification.ts';
import { lockUser } from '../users/users.ts';
import { selectCertificates, type Certificate } from './certificates.ts';
import { findNextReminderDate } from './expiry.ts';

/** The next course to book. Undefined once the course itself, or every refresher, is booked. */
async function findCourseIdToBook(
  scope: DatabaseScope,
  certificate: Certificate,
): Promise<string | undefined> {
  const laterCertificates = await selectCertificates(scope)
    .where('userId', '=', certificate.userId)
    .where('startDate', '>', certificate.endDate)
    .execute();
  const bookedCourseIds = laterCertificates.map(({ courseId }) => courseId);
  if (bookedCourseIds.includes(certificate.courseId)) {
    return undefined;
  }
  const refreshers = await listRelatedCourses(scope, certificate.courseId, 'refresher');
  return [certificate.renewalCourseId, ...refreshers.map(({ id }) => id)].find(
    (courseId) => !bookedCourseIds.includes(courseId),
  );
}

async function sendRenewalReminder(
  transaction: TransactionScope,
  certificate: Certificate,
  expiresOn: string,
): Promise<void> {
  const today = getToday(transaction.clock);
  await lockUser(transaction, certificate.userId);
  const { numUpdatedRows } = await transaction.database
    .updateTable('certificates')
    .set({ nextReminderOn: findNextReminderDate(expiresOn, today) })
    .where('enrolmentId', '=', certificate.enrolmentId)
    .where('nextReminderOn', '<=', today)
    .executeTakeFirst();
  const courseId = await findCourseIdToBook(transaction, certificate);
  // No updated row means that another run, a withdrawal or an erasure came first.
  if (numUpdatedRows === 0n || !courseId) {
    return;
  }
  await notifyUser(transaction, certificate.userId, {
    topic: 'general',
    title: `Renew your ${certificate.courseCode} certificate`,
    body: `Its last valid day is ${formatDate(expiresOn)}. Book a batch for your next leave.`,
    link: `/courses/${courseId}`,
  });
}

async function sendRenewalReminders(scope: DatabaseScope): Promise<void> {
  const certificates = await selectCertificates(scope)
    .where('nextReminderOn', '<=', getToday(scope.clock))
    .execute();
  for (const certificate of certificates) {
    const { expiresOn } = certificate;
    if (expiresOn) {
      await runInTransaction(scope, (transaction) =>
        sendRenewalReminder(transaction, certificate, expiresOn),
      );
    }
  }
}

export const certificateSweeps: Sweep[] = [
  { name: 'send_renewal_reminders', schedule: 'daily', run: sendRenewalReminders },
];
