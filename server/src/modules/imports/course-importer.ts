import { sql, type RawBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { CourseRelationKind } from '../../database/generated/tables.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { courseInputSchema, type CourseInput } from '../catalogue/course-input.ts';
import { replaceCourseRelations } from '../catalogue/edit-courses.ts';
import { COURSE_COLUMNS, courseCellsSchema } from './course-columns.ts';
import type { Cells, Importer, PlannedRow } from './run-import.ts';

export const STARTER_CATALOGUE_URL = new URL('../../../data/courses.csv', import.meta.url);

const NEW_COURSE_DEFAULTS = { description: '', eligibility: '', requiredDocTypes: [] };

const courseRowSchema = courseInputSchema.omit({ prerequisiteIds: true, refresherIds: true });

type CourseRecord = CourseInput & { id: string };

interface CourseIndex {
  storedByCode: Map<string, CourseRecord>;
  /** Also holds the ids that the file's new courses will have. */
  idsByCode: Map<string, string>;
}

export function getCourseId(idsByCode: Map<string, string>, code: string): string {
  const courseId = idsByCode.get(code);
  if (!courseId) {
    throw new BusinessRuleError('unknown_course', `No course has the code ${code}`);
  }
  return courseId;
}

function selectRelatedIds(kind: CourseRelationKind): RawBuilder<string[]> {
  return sql`array(
    select related_course_id::text from course_relations
    where course_id = courses.id and kind = ${kind} order by course_relations.related_course_id)`;
}

async function loadCourseIndex(scope: DatabaseScope, rows: Cells[]): Promise<CourseIndex> {
  const courses = await scope.database
    .selectFrom('courses')
    .select(['id', ...courseRowSchema.keyof().options])
    .select([
      selectRelatedIds('prerequisite').as('prerequisiteIds'),
      selectRelatedIds('refresher').as('refresherIds'),
    ])
    .execute();
  return {
    storedByCode: new Map(courses.map((course) => [course.code, course])),
    idsByCode: new Map([
      ...rows.map(({ code = '' }) => [code.toUpperCase(), randomUUID()] as const),
      ...courses.map(({ code, id }) => [code, id] as const),
    ]),
  };
}

/** A column that the file lacks keeps its stored value. */
function planCourse(
  { storedByCode, idsByCode }: CourseIndex,
  cells: Cells,
): PlannedRow<CourseRecord> {
  const { prerequisiteCodes, refresherCodes, active, ...fields } = courseCellsSchema.parse(cells);
  if (prerequisiteCodes?.includes(fields.code)) {
    throw new BusinessRuleError(
      'own_prerequisite',
      `${fields.code} cannot be its own prerequisite`,
    );
  }
  const toIds = (codes: string[]): string[] =>
    [...new Set(codes)].map((code) => getCourseId(idsByCode, code)).sort();
  const stored = storedByCode.get(fields.code);
  const input = courseInputSchema.parse({
    ...(stored ?? NEW_COURSE_DEFAULTS),
    ...fields,
    active: active ?? stored?.active,
    prerequisiteIds: prerequisiteCodes ? toIds(prerequisiteCodes) : stored?.prerequisiteIds,
    refresherIds: refresherCodes ? toIds(refresherCodes) : stored?.refresherIds,
  });
  const values = { ...input, id: getCourseId(idsByCode, input.code) };
  const storedAction = isDeepStrictEqual(values, stored) ? 'skip' : 'update';
  return {
    key: input.code,
    values,
    action: stored ? storedAction : 'create',
    title: `${input.code} · ${input.name}`,
    detail: `${input.durationDays}-day ${input.category} course${input.active ? '' : ', hidden'}`,
  };
}

async function saveCourses(transaction: TransactionScope, courses: CourseRecord[]): Promise<void> {
  const columns = courseRowSchema.keyof().options;
  const newValues = Object.fromEntries(
    columns.map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  await transaction.database
    .insertInto('courses')
    .values(courses.map((course) => ({ ...courseRowSchema.parse(course), id: course.id })))
    .onConflict((conflict) => conflict.column('id').doUpdateSet(newValues))
    .execute();
  await replaceCourseRelations(transaction, courses);
}

export const courseImporter: Importer<CourseRecord> = {
  name: 'courses',
  columns: COURSE_COLUMNS,
  async createPlanner(scope, rows) {
    const index = await loadCourseIndex(scope, rows);
    return (cells) => planCourse(index, cells);
  },
  saveRecords: saveCourses,
};
