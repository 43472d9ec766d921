import type { Context } from '../../src/context.ts';
import { runInTransaction } from '../../src/database/transaction.ts';
import { seedBatches } from './batches.ts';
import { seedBookings } from './bookings.ts';
import { seedCourses } from './courses.ts';
import { seedFrontDesk } from './front-desk.ts';
import { seedInstitute } from './institute.ts';
import { seedLearning } from './learning.ts';
import { seedNews } from './news.ts';
import { seedRecords } from './records.ts';
import { seedUsers } from './users.ts';

/** Fills a database that has no users with a sample institute, dated relative to today. */
export async function seedEmptyDatabase(context: Context): Promise<void> {
  const existingUser = await context.database
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (existingUser) {
    return;
  }
  await seedCourses(context);
  const users = await runInTransaction(context, async (transaction) => {
    await seedInstitute(transaction);
    const users = await seedUsers(transaction);
    await seedBatches(transaction, users);
    await seedBookings(transaction, users);
    await seedNews(transaction, users);
    return users;
  });
  await seedRecords(context, users);
  await seedLearning(context, users);
  await seedFrontDesk(context, users);
}
