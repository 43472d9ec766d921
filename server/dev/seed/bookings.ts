import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { randomUUID } from 'node:crypto';
import type { TransactionScope } from '../../src/database/transaction.ts';
import { getStartOfDate } from '../../src/formats/calendar.ts';
import type { Batch } from '../../src/modules/catalogue/batches.ts';
import { createEnrolment } from '../../src/modules/enrolments/create-enrolment.ts';
import { createEnrolmentPayment } from '../../src/modules/enrolments/enrolment-payments.ts';
import { claimSeat } from '../../src/modules/enrolments/seats.ts';
import type { Payment } from '../../src/modules/payments/payments.ts';
import { settlePayment } from '../../src/modules/settlement/settle-payment.ts';
import type { User } from '../../src/modules/users/users.ts';
import { getSeedBatch } from './batches.ts';
import type { SeedUsers } from './users.ts';

const CLASSES = [
  { courseCode: 'BST', batchIndex: 0, classmateCount: 10 },
  { courseCode: 'MFA', batchIndex: 0, classmateCount: 8 },
  { courseCode: 'AFF', batchIndex: 0, classmateCount: 14 },
  { courseCode: 'BST', batchIndex: 1, classmateCount: 22 },
  { courseCode: 'ECDIS', batchIndex: 0, classmateCount: 9 },
  { courseCode: 'ARPA', batchIndex: 0, classmateCount: 6 },
  { courseCode: 'SMS', batchIndex: 0, classmateCount: 4 },
  { courseCode: 'SMS', batchIndex: 1, classmateCount: 3 },
];

interface SeedBooking {
  student: User;
  batch: Batch;
  /** Ordered together and then all captured, so any excess becomes a refund. */
  amounts: number[];
  hoursAgo: number;
}

export async function seedBookings(transaction: TransactionScope, users: SeedUsers): Promise<void> {
  for (const { courseCode, batchIndex, classmateCount } of CLASSES) {
    const batch = await getSeedBatch(transaction, courseCode, batchIndex);
    for (const [index, student] of users.classmates.slice(0, classmateCount).entries()) {
      const amount = index % 4 === 3 && courseCode !== 'BST' ? batch.minPayment : batch.fee;
      const isPaidTwice = courseCode === 'ARPA' && index < 2;
      const amounts = isPaidTwice ? [amount, amount] : [amount];
      await seedBooking(transaction, { student, batch, amounts, hoursAgo: index * 41 });
    }
  }

  for (const courseCode of ['BST', 'MFA', 'AFF', 'ECDIS']) {
    const batch = await getSeedBatch(transaction, courseCode, 0);
    const amounts = [courseCode === 'ECDIS' ? batch.minPayment : batch.fee];
    await seedBooking(transaction, { student: users.student, batch, amounts, hoursAgo: 30 });
  }

  for (const courseCode of ['BST', 'MFA']) {
    const { id } = await getSeedBatch(transaction, courseCode, 0);
    await transaction.database
      .updateTable('batches')
      .set({ status: 'completed' })
      .where('id', '=', id)
      .execute();
    await transaction.database
      .updateTable('enrolments')
      .set({ status: 'completed' })
      .where('batchId', '=', id)
      .where('status', '=', 'paid')
      .execute();
  }
}

async function seedBooking(
  { database, clock }: TransactionScope,
  { student, batch, amounts, hoursAgo }: SeedBooking,
): Promise<void> {
  const paidAt = subHours(
    min([clock.now(), subDays(getStartOfDate(batch.startDate), 2)]),
    hoursAgo,
  );
  const transaction = { database, clock: { now: () => paidAt } };
  const enrolment = await createEnrolment(transaction, {
    id: randomUUID(),
    student,
    batch,
    coinsUsed: 0,
    expectedNetFee: batch.fee,
  });
  await claimSeat(transaction, enrolment, 'held');

  const payments: Payment[] = [];
  for (const amount of amounts) {
    const gatewayRef = `order_${randomUUID()}_${amount}`;
    payments.push(
      await createEnrolmentPayment(transaction, { enrolment, batch }, { amount, gatewayRef }),
    );
  }
  for (const payment of payments) {
    await settlePayment(transaction, payment, { paidAt, actorId: null });
  }
}
