import { randomUUID } from 'node:crypto';
import type { Context } from '../../src/context.ts';
import { runInTransaction } from '../../src/database/transaction.ts';
import { joinWaitlist } from '../../src/modules/enrolments/waitlist-changes.ts';
import { bookAtOffice } from '../../src/modules/office-bookings/book-at-office.ts';
import { createWalkInStudent } from '../../src/modules/office-bookings/save-student.ts';
import { getSeedBatch } from './batches.ts';
import type { SeedUsers } from './users.ts';

const WALK_INS = [
  { fullName: 'Sagar Bhoir', courseCode: 'STSDSD', method: 'cash', reference: undefined },
  { fullName: 'Alwin Rodrigues', courseCode: 'RPST', method: 'upi', reference: '702214409871' },
  {
    fullName: 'Bhavesh Solanki',
    courseCode: 'GMDSS',
    method: 'bank_transfer',
    reference: 'N008271190044',
  },
] as const;

export async function seedFrontDesk(context: Context, users: SeedUsers): Promise<void> {
  for (const [index, { fullName, courseCode, ...payment }] of WALK_INS.entries()) {
    const details = { fullName, dob: '2003-08-19', mobile: `+91900000010${index}` };
    const student = await createWalkInStudent(context, users.admin.id, details);
    const batch = await getSeedBatch(context, courseCode, 0);
    await runInTransaction(context, (transaction) =>
      bookAtOffice(transaction, users.admin.id, {
        id: randomUUID(),
        userId: student.id,
        batchId: batch.id,
        coinsUsed: 0,
        concession: 0,
        expectedNetFee: batch.fee,
        payment: { ...payment, amount: batch.fee },
      }),
    );
  }

  const fullBatch = await getSeedBatch(context, 'ARPA', 0);
  for (const user of [...users.classmates.slice(-1), users.student]) {
    await joinWaitlist(context, { userId: user.id, batchId: fullBatch.id });
  }
}
