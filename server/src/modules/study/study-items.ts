import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context.ts';
import type { DB } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { ForbiddenError, NotFoundError } from '../../errors.ts';
import type { FileResponse } from '../../http/route.ts';
import { PDF_MEDIA_TYPE } from '../../pdf/document.ts';
import type { SessionUser } from '../auth/sessions.ts';
import { SEAT_TAKEN_STATUSES } from '../enrolments/enrolments.ts';
import type { StudyItemView } from './schemas.ts';

export type Reader = Pick<SessionUser, 'id' | 'role'>;
type StudyItem = StudyItemView & { fileKey: string };

function selectStudyItems(
  scope: DatabaseScope,
  reader: Reader,
): SelectQueryBuilder<DB, 'studyItems', StudyItem> {
  const enrolledCourseIds = scope.database
    .selectFrom('enrolments')
    .innerJoin('batches', 'batches.id', 'enrolments.batchId')
    .select('courseId')
    .where('userId', '=', reader.id)
    .where('enrolments.status', 'in', SEAT_TAKEN_STATUSES);
  const isLocked = sql<boolean>`(${reader.role === 'student'}
    and enrolled_only_course_id is not null and enrolled_only_course_id not in ${enrolledCourseIds})`;
  return scope.database
    .selectFrom('studyItems')
    .selectAll()
    .select((eb) => [
      sql<string>`'/study-items/' || id || '/file?version=' || file_version`.as('pdfPath'),
      isLocked.as('isLocked'),
      eb
        .selectFrom('courses')
        .select('name')
        .whereRef('courses.id', '=', 'enrolledOnlyCourseId')
        .as('enrolledOnlyCourseName'),
    ]);
}

/** The whole index, which the phone keeps so that it can browse and search offline. */
export function listStudyItems(scope: DatabaseScope, reader: Reader): Promise<StudyItem[]> {
  return selectStudyItems(scope, reader)
    .orderBy('subject')
    .orderBy('topic')
    .orderBy('title')
    .execute();
}

export function getStudyItem(
  scope: DatabaseScope,
  reader: Reader,
  itemId: string,
): Promise<StudyItem> {
  return selectStudyItems(scope, reader)
    .where('id', '=', itemId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Study item'));
}

export async function openStudyFile(
  context: Context,
  reader: Reader,
  itemId: string,
): Promise<FileResponse> {
  const item = await getStudyItem(context, reader, itemId);
  if (item.isLocked) {
    throw new ForbiddenError(`For students enrolled in ${item.enrolledOnlyCourseName}`);
  }
  return {
    contentType: PDF_MEDIA_TYPE,
    fileName: `${item.title}.pdf`,
    content: await context.fileStorage.openStream(item.fileKey),
  };
}
