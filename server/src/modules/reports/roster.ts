import type { DatabaseScope } from '../../database/transaction.ts';
import { getBatchView } from '../catalogue/batch-views.ts';
import { listMissingDocumentLabels } from '../documents/checklist.ts';
import { SEAT_TAKEN_STATUSES } from '../enrolments/enrolments.ts';
import type { Roster } from './schemas.ts';

/** On a cancelled batch, the entries are the students who have yet to choose a transfer or refund. */
export async function getRoster(scope: DatabaseScope, batchId: string): Promise<Roster> {
  const [batch, students, { waitlistCount }] = await Promise.all([
    getBatchView(scope, batchId),
    scope.database
      .selectFrom('enrolments')
      .innerJoin('users', 'users.id', 'enrolments.userId')
      .select(['enrolments.id as enrolmentId', 'userId', 'status', 'balance'])
      .select(['fullName', 'dob', 'indosNo', 'cdcNo', 'mobile', 'email'])
      .where('batchId', '=', batchId)
      .where('status', 'in', SEAT_TAKEN_STATUSES)
      .orderBy('fullName')
      .execute(),
    scope.database
      .selectFrom('waitlistEntries')
      .select((eb) => eb.fn.countAll<number>().as('waitlistCount'))
      .where('batchId', '=', batchId)
      .where('status', 'in', ['waiting', 'offered'])
      .executeTakeFirstOrThrow(),
  ]);
  const userIds = students.map((student) => student.userId);
  const missingLabels = await listMissingDocumentLabels(scope, userIds, batch.courseId);
  const entries = students.map((student) => ({
    ...student,
    missingDocuments: missingLabels.get(student.userId) ?? [],
  }));
  return { batch, entries, waitlistCount };
}
