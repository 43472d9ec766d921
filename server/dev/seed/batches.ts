import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import type { DatabaseScope, TransactionScope } from '../../src/database/transaction.ts';
import { addDaysToDate, getToday } from '../../src/formats/calendar.ts';
import { PAISE_PER_RUPEE } from '../../src/formats/money.ts';
import { selectBatches, type Batch } from '../../src/modules/catalogue/batches.ts';
import type { SeedUsers } from './users.ts';

const FACULTY_COURSE_CODES = ['BST', 'AFF', 'ECDIS'];
// Days from today of the batches that have already started, by course code.
const STARTED_BATCH_OFFSETS: Record<string, number[]> = { BST: [-60], MFA: [-12], AFF: [-2] };

interface SampleFee {
  Code: string;
  Fee: string;
  Capacity: string;
}

/** Gives each course a batch in each of the next three months. */
export async function seedBatches(transaction: TransactionScope, users: SeedUsers): Promise<void> {
  const file = await readFile(new URL('sample-fees.csv', import.meta.url));
  const today = getToday(transaction.clock);

  for (const [index, sample] of parse<SampleFee>(file, { columns: true }).entries()) {
    const course = await transaction.database
      .selectFrom('courses')
      .selectAll()
      .where('code', '=', sample.Code)
      .executeTakeFirstOrThrow();
    const firstOffset = 3 + ((index * 5) % 26);
    const offsets = [
      ...(STARTED_BATCH_OFFSETS[course.code] ?? []),
      firstOffset,
      firstOffset + 28,
      firstOffset + 56,
    ];
    const batches = await transaction.database
      .insertInto('batches')
      .values(
        offsets.map((offset) => ({
          courseId: course.id,
          startDate: addDaysToDate(today, offset),
          endDate: addDaysToDate(today, offset + course.durationDays - 1),
          fee: Number(sample.Fee) * PAISE_PER_RUPEE,
          minPayment: Math.ceil((Number(sample.Fee) * 0.3) / 500) * 500 * PAISE_PER_RUPEE,
          capacity: Number(sample.Capacity),
          status:
            offset === firstOffset && index % 10 === 9 ? ('closed' as const) : ('open' as const),
          reportingTime: '08:30',
          venue:
            course.category === 'simulator' ? 'Simulator block, Belapur' : 'Main campus, Belapur',
          joiningInstructions:
            'Report to the front desk with your original passport and CDC. Wear closed shoes; we provide boiler suits for drills.',
        })),
      )
      .returning('id')
      .execute();
    if (FACULTY_COURSE_CODES.includes(course.code)) {
      await transaction.database
        .insertInto('batchFaculty')
        .values(batches.map((batch) => ({ batchId: batch.id, userId: users.faculty.id })))
        .execute();
    }
  }
}

/** A seeded batch of a course, by its position in date order. */
export function getSeedBatch(
  scope: DatabaseScope,
  courseCode: string,
  batchIndex: number,
): Promise<Batch> {
  return selectBatches(scope)
    .where('code', '=', courseCode)
    .orderBy('startDate')
    .offset(batchIndex)
    .executeTakeFirstOrThrow();
}
