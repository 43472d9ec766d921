import { addDays } from 'date-fns/addDays';
import type { TransactionScope } from '../../src/database/transaction.ts';
import { addDaysToDate, getToday } from '../../src/formats/calendar.ts';
import { enqueueBroadcast } from '../../src/modules/broadcasts/broadcasts.ts';
import { announceNewBatches, followCourse } from '../../src/modules/catalogue/followers.ts';
import { getSeedBatch } from './batches.ts';
import type { SeedUsers } from './users.ts';

const POSTS = [
  {
    kind: 'news',
    dayOffset: -2,
    title: 'Second bridge simulator now open',
    summary: 'Shorter waits for ship manoeuvring, radar and ECDIS seats.',
    body: 'Our second full-mission bridge is in service in the simulator block.\n\n## What it adds\n\n- A **270° view** with night and fog exercises\n- Pilotage in Mumbai, Singapore and the Suez Canal\n- Tanker, bulk carrier and container ship models\n\nFollow a simulator course to hear when new dates open.',
  },
  {
    kind: 'blog',
    dayOffset: -6,
    title: 'Plan your refreshers around one leave',
    summary: 'Check your expiry dates before you sign off, and finish in a single week.',
    body: 'Most safety certificates need a refresher every five years.\n\n1. List each expiry date **before you sign off**.\n2. Enter your dates ashore in the catalogue to see what fits.\n3. Upload your documents early.\n\n> Leave time for the certificate to be issued before you rejoin.',
  },
  {
    kind: 'news',
    dayOffset: -15,
    title: 'Front desk open on Sunday mornings',
    summary: 'Collect certificates and show your originals from 9 am to 1 pm.',
    body: 'The front desk now opens on Sundays from **9 am to 1 pm**. Bring your passport or CDC to collect a certificate.',
  },
  {
    kind: 'offer',
    dayOffset: -1,
    title: 'Free hostel stay with tanker courses',
    summary: 'Book any advanced tanker course and stay on campus at no charge.',
    body: 'Book **TASCO**, **CHEMCO** or **GASCO** and we reserve a hostel bed for the whole course. Show your receipt at the front desk when you arrive.',
  },
  {
    kind: 'news',
    dayOffset: 5,
    title: 'Campus interviews for ratings',
    summary: 'Three ship managers visit next month. Register at the placement cell.',
    body: 'Bring your CDC, passport and basic safety certificates to the placement cell to register.',
  },
] as const;

export async function seedNews(transaction: TransactionScope, users: SeedUsers): Promise<void> {
  const { database, clock } = transaction;
  const posts = POSTS.map(({ dayOffset, ...post }) => ({
    ...post,
    publishedAt: addDays(clock.now(), dayOffset),
    offerEndDate: post.kind === 'offer' ? addDaysToDate(getToday(clock), 21) : null,
  }));
  await database.insertInto('posts').values(posts).execute();

  const batch = await getSeedBatch(transaction, 'TASCO', 2);
  for (const follower of [users.student, ...users.classmates.slice(0, 6)]) {
    await followCourse(transaction, { courseId: batch.courseId, userId: follower.id });
  }
  await announceNewBatches(transaction, [batch]);
  await enqueueBroadcast(transaction, {
    topic: 'general',
    audience: 'all',
    title: 'Use the Harbour Road gate this week',
    body: 'The station-side gate is closed for road work. Allow ten more minutes to reach your class.',
  });
}
