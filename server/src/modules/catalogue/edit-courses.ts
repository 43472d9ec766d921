import { sql } from 'kysely';
import { isConstraintViolation } from '../../database/constraints.ts';
import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { FieldRuleError, NotFoundError } from '../../errors.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import type { CourseInput } from './course-input.ts';
import { assertCoursesExist } from './courses.ts';
import type { ManagedCourse } from './schemas.ts';

interface CourseRelations {
  id: string;
  prerequisiteIds: string[];
  refresherIds: string[];
}

export async function replaceCourseRelations(
  transaction: TransactionScope,
  courses: CourseRelations[],
): Promise<void> {
  const courseIds = courses.map((course) => course.id);
  await transaction.database
    .deleteFrom('courseRelations')
    .where('courseId', 'in', courseIds)
    .execute();
  const relations = courses.flatMap(({ id, prerequisiteIds, refresherIds }) => [
    ...prerequisiteIds.map((relatedId) => ({ id, relatedId, kind: 'prerequisite' })),
    ...refresherIds.map((relatedId) => ({ id, relatedId, kind: 'refresher' })),
  ]);
  await sql`
    insert into course_relations (course_id, related_course_id, kind)
    select distinct * from json_to_recordset(${JSON.stringify(relations)})
      as relations (id uuid, "relatedId" uuid, kind course_relation_kind)`.execute(
    transaction.database,
  );
}

function rejectDuplicateCode(error: unknown): never {
  throw isConstraintViolation(error, 'courses_code_key')
    ? new FieldRuleError('duplicate_code', 'code', 'Another course has this code')
    : error;
}

/** Creates a course, or replaces the one with `courseId`. */
export function saveCourse(
  scope: DatabaseScope,
  { actorId, courseId }: { actorId: string; courseId?: string },
  { prerequisiteIds, refresherIds, ...values }: CourseInput,
): Promise<ManagedCourse> {
  return runInTransaction(scope, async (transaction) => {
    if (courseId && prerequisiteIds.includes(courseId)) {
      throw new FieldRuleError(
        'own_prerequisite',
        'prerequisiteIds',
        'A course cannot be its own prerequisite',
      );
    }
    await assertCoursesExist(transaction, 'prerequisiteIds', prerequisiteIds);
    await assertCoursesExist(transaction, 'refresherIds', refresherIds);

    const statement = courseId
      ? transaction.database
          .updateTable('courses')
          .set(values)
          .where('id', '=', courseId)
          .returningAll()
      : transaction.database.insertInto('courses').values(values).returningAll();
    const course = await statement
      .executeTakeFirstOrThrow(() => new NotFoundError('Course'))
      .catch(rejectDuplicateCode);
    await replaceCourseRelations(transaction, [{ id: course.id, prerequisiteIds, refresherIds }]);
    await recordAuditEvent(transaction, {
      actorId,
      action: courseId ? 'course.updated' : 'course.created',
      entityId: course.id,
      summary: `${courseId ? 'Edited' : 'Created'} the course ${course.code} (${course.active ? 'listed' : 'hidden'})`,
    });
    return course;
  });
}
