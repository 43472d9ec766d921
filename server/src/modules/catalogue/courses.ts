import { expressionBuilder, sql } from 'kysely';
import { coalesceReads } from '../../database/coalesce-reads.ts';
import type { CourseRelationKind, DB } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { FieldRuleError, NotFoundError } from '../../errors.ts';
import { getToday } from '../../formats/calendar.ts';
import { getDiscountPercent, type MembershipHolder } from '../users/member-discount.ts';
import { selectLiveBatches, toBatchView } from './batch-views.ts';
import { getDocumentLabel } from './document-types.ts';
import { isFollowingCourse } from './followers.ts';
import type {
  CourseDetail,
  CourseFilter,
  CourseReference,
  CourseSummary,
  ManagedCourse,
} from './schemas.ts';

const fetchWholeCatalogue = coalesceReads((scope) => fetchCourses(scope, {}));

/** With ashore dates, lists only courses that have a batch wholly inside them. */
export function listCourses(scope: DatabaseScope, filter: CourseFilter): Promise<CourseSummary[]> {
  return (filter.ashoreFrom ?? filter.ashoreUntil)
    ? fetchCourses(scope, filter)
    : fetchWholeCatalogue(scope);
}

function fetchCourses(scope: DatabaseScope, filter: CourseFilter): Promise<CourseSummary[]> {
  const { ashoreFrom, ashoreUntil } = filter;
  // Literals let the prepared plan use the partial indexes, with one probe for each minimum.
  let upcomingBatches = expressionBuilder<DB, 'courses'>()
    .selectFrom('batches')
    .whereRef('courseId', '=', 'courses.id')
    .where(sql<boolean>`status in ('open', 'full')`)
    .where('startDate', '>', getToday(scope.clock));
  if (ashoreFrom) {
    upcomingBatches = upcomingBatches.where('startDate', '>=', ashoreFrom);
  }
  if (ashoreUntil) {
    upcomingBatches = upcomingBatches.where('endDate', '<=', ashoreUntil);
  }

  return scope.database
    .selectFrom('courses')
    .select(['id', 'code', 'name', 'category', 'durationDays'])
    .select([
      upcomingBatches.select('fee').orderBy('fee').limit(sql.lit(1)).as('lowestUpcomingFee'),
      upcomingBatches
        .select('startDate')
        .orderBy('startDate')
        .limit(sql.lit(1))
        .as('nextStartDate'),
    ])
    .where('active', '=', true)
    .$if(Boolean(ashoreFrom ?? ashoreUntil), (query) =>
      query.where((eb) => eb.exists(upcomingBatches)),
    )
    .orderBy('category')
    .orderBy('name')
    .execute();
}

export function listRelatedCourses(
  scope: DatabaseScope,
  courseId: string,
  kind: CourseRelationKind,
): Promise<CourseReference[]> {
  return scope.database
    .selectFrom('courseRelations')
    .innerJoin('courses', 'courses.id', 'courseRelations.relatedCourseId')
    .select(['id', 'code', 'name'])
    .where('courseId', '=', courseId)
    .where('kind', '=', kind)
    .orderBy('code')
    .execute();
}

export async function getCourseDetail(
  scope: DatabaseScope,
  courseId: string,
  viewer: (MembershipHolder & { id: string }) | undefined,
): Promise<CourseDetail> {
  const course = await scope.database
    .selectFrom('courses')
    .selectAll()
    .where('id', '=', courseId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Course'));
  const [batches, prerequisites, refreshers, discountPercent, isFollowing] = await Promise.all([
    selectLiveBatches(scope)
      .where('courseId', '=', courseId)
      .where('startDate', '>=', getToday(scope.clock))
      .where('status', 'in', ['open', 'full', 'closed'])
      .orderBy('startDate')
      .orderBy('batches.id')
      .execute(),
    listRelatedCourses(scope, courseId, 'prerequisite'),
    listRelatedCourses(scope, courseId, 'refresher'),
    getDiscountPercent(scope, viewer),
    viewer ? isFollowingCourse(scope, { courseId, userId: viewer.id }) : false,
  ]);
  return {
    ...course,
    requiredDocumentLabels: course.requiredDocTypes.map(getDocumentLabel),
    prerequisites,
    refreshers,
    isFollowing,
    batches: batches.map((batch) => toBatchView(scope, batch, discountPercent)),
  };
}

/** Includes the courses that are hidden from students. */
export function listManagedCourses(scope: DatabaseScope): Promise<ManagedCourse[]> {
  return scope.database
    .selectFrom('courses')
    .select(['id', 'code', 'name', 'category', 'durationDays', 'active'])
    .orderBy('category')
    .orderBy('name')
    .execute();
}

/** Reports an unknown id as an error of the input named `field`. */
export async function assertCoursesExist(
  scope: DatabaseScope,
  field: string,
  courseIds: string[],
): Promise<void> {
  if (courseIds.length === 0) {
    return;
  }
  const courses = await scope.database
    .selectFrom('courses')
    .select('id')
    .where('id', 'in', courseIds)
    .execute();
  if (courses.length < new Set(courseIds).size) {
    throw new FieldRuleError('unknown_course', field, 'Choose a course');
  }
}
