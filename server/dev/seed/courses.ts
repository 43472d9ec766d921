import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import type { TransactionScope } from '../../src/database/transaction.ts';
import { categorySchema } from '../../src/modules/catalogue/schemas.ts';
import { createCourse } from '../factories.ts';

function splitList(text = ''): string[] {
  return text.split('|').filter(Boolean);
}

export async function seedCourses(transaction: TransactionScope): Promise<void> {
  const file = await readFile(new URL('../../data/courses.csv', import.meta.url));
  const rows = parse<Record<string, string>>(file, { columns: true });
  const courseIds = new Map<string | undefined, string>();
  for (const row of rows) {
    const course = await createCourse(transaction, {
      code: row.Code,
      name: row.Name,
      category: categorySchema.parse(row.Category),
      description: row.Description,
      eligibility: row.Eligibility,
      stcwReference: row['STCW reference'],
      durationDays: Number(row['Duration days']),
      validityYears: Number(row['Validity years']) || null,
      requiredDocTypes: splitList(row['Required documents']),
    });
    courseIds.set(course.code, course.id);
  }

  const relations = rows.flatMap((row) =>
    (['prerequisite', 'refresher'] as const).flatMap((kind) =>
      splitList(row[kind === 'refresher' ? 'Refresher codes' : 'Prerequisite codes']).map(
        (code) => ({
          kind,
          courseId: courseIds.get(row.Code) ?? '',
          relatedCourseId: courseIds.get(code) ?? '',
        }),
      ),
    ),
  );
  await transaction.database.insertInto('courseRelations').values(relations).execute();
}
