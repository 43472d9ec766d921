import { sql } from 'kysely';
import { z } from 'zod';
import type { DatabaseScope } from '../../database/transaction.ts';
import { getToday } from '../../formats/calendar.ts';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas.ts';

export const waitlistEntrySchema = z
  .object({
    batchId: idSchema,
    courseId: idSchema,
    courseCode: z.string(),
    courseName: z.string(),
    startDate: dateSchema,
    endDate: dateSchema,
    position: z.int().meta({ description: 'Starts at 1. It is 0 once a seat is offered.' }),
    offerExpiresAt: instantSchema.nullable(),
  })
  .meta({ id: 'WaitlistEntry' });

export function listWaitlistEntries(
  scope: DatabaseScope,
  userId: string,
): Promise<z.infer<typeof waitlistEntrySchema>[]> {
  const position = sql<number>`(
    select count(*) from waitlist_entries as earlier
    where earlier.batch_id = entry.batch_id and earlier.status = 'waiting' and earlier.id <= entry.id
  )`;
  return scope.database
    .selectFrom('waitlistEntries as entry')
    .innerJoin('batches', 'batches.id', 'entry.batchId')
    .innerJoin('courses', 'courses.id', 'batches.courseId')
    .select(['batchId', 'courseId', 'code as courseCode', 'name as courseName'])
    .select(['startDate', 'endDate', 'offerExpiresAt', position.as('position')])
    .where('userId', '=', userId)
    .where('entry.status', 'in', ['waiting', 'offered'])
    .where((eb) => eb('entry.status', '=', 'waiting').or('offerExpiresAt', '>', scope.clock.now()))
    .where('startDate', '>', getToday(scope.clock))
    .orderBy('startDate')
    .execute();
}
