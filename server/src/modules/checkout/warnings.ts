import type { DatabaseScope } from '../../database/transaction.ts';
import { formatBatchName, selectBatches } from '../catalogue/batches.ts';
import { listRelatedCourses } from '../catalogue/courses.ts';
import type { BatchView } from '../catalogue/schemas.ts';
import { listMissingDocumentLabels } from '../documents/checklist.ts';

async function listDocumentWarnings(
  scope: DatabaseScope,
  userId: string,
  courseId: string,
): Promise<string[]> {
  const labelsByUserId = await listMissingDocumentLabels(scope, [userId], courseId);
  const labels = labelsByUserId.get(userId) ?? [];
  return labels.length === 0
    ? []
    : [`After booking, upload these in your Profile: ${labels.join(', ')}.`];
}

/** Things to check before paying. None blocks the booking: students train elsewhere too. */
export async function listBookingWarnings(
  scope: DatabaseScope,
  userId: string,
  batch: BatchView,
): Promise<string[]> {
  const [prerequisites, bookedBatches, documentWarnings] = await Promise.all([
    listRelatedCourses(scope, batch.courseId, 'prerequisite'),
    selectBatches(scope)
      .innerJoin('enrolments', 'enrolments.batchId', 'batches.id')
      .where('enrolments.userId', '=', userId)
      .where('enrolments.status', '<>', 'cancelled')
      .where('batches.id', '<>', batch.id)
      .execute(),
    listDocumentWarnings(scope, userId, batch.courseId),
  ]);

  const earlierCourseIds = bookedBatches
    .filter((booked) => booked.endDate < batch.startDate)
    .map((booked) => booked.courseId);
  const prerequisiteWarnings = prerequisites
    .filter((course) => !earlierCourseIds.includes(course.id))
    .map(
      (course) => `You need ${course.code} first. If you took it elsewhere, bring the certificate.`,
    );
  const overlapWarnings = bookedBatches
    .filter((booked) => booked.startDate <= batch.endDate && booked.endDate >= batch.startDate)
    .map((booked) => `These dates overlap your ${formatBatchName(booked)}.`);
  return [...overlapWarnings, ...prerequisiteWarnings, ...documentWarnings];
}
