import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findInvariantViolations } from '../../src/modules/invariants/check-invariants.ts';
import { createAdmin, createBatch, createCourse, createStudent } from '../support/factories.ts';
import {
  clock,
  context,
  gateway,
  logLines,
  pool,
  resetServer,
  runJobs,
} from '../support/test-server.ts';
import { MONEY_COMMANDS } from './money-commands.ts';

const commandNames = [
  ...Object.keys(MONEY_COMMANDS),
  'holdSeat',
  'holdSeat',
  'payOrder',
  'payOrder',
  'joinWaitlist',
];
const sequences = fc.array(fc.tuple(fc.constantFrom(...commandNames), fc.nat(59), fc.nat(59)), {
  minLength: 40,
  maxLength: 60,
});

async function createFixture() {
  const { id: courseId } = await createCourse();
  const referrer = await createStudent({ coinBalance: 500 });
  return {
    admin: await createAdmin(),
    students: [
      referrer,
      await createStudent({ coinBalance: 600, referredBy: referrer.id }),
      await createStudent(),
    ],
    batches: [
      await createBatch({ courseId, capacity: 1 }),
      await createBatch({ courseId, capacity: 2, fee: 1_200_000 }),
    ],
  };
}

async function getReportedCollection(admin) {
  const { body } = await admin.api.get('/admin/reports/collection?date=2027-02-01');
  return body.collected;
}

async function sumValidReceipts() {
  const { rows } = await pool.query(`select coalesce(sum(amount), 0) as total from payments
    where status = 'succeeded' and id not in (select payment_id from payment_voids)`);
  return rows[0].total;
}

async function getRecordedTotals() {
  const { rows } = await pool.query(`select
    (select coalesce(sum(applied_amount), 0) from payments where method = 'gateway')
      + (select coalesce(sum(amount), 0) from refunds where reason <> 'cancellation') as captured,
    (select coalesce(sum(amount), 0) from refunds where status = 'refunded' and method = 'gateway') as refunded`);
  return rows[0];
}

it(
  'accounts for every captured paisa after any sequence of events',
  { timeout: 300_000 },
  async () => {
    const acceptedCommands = new Set();
    const property = fc.asyncProperty(sequences, async (sequence) => {
      await resetServer();
      const fixture = await createFixture();

      for (const [commandName, index, variant] of sequence) {
        const response = await MONEY_COMMANDS[commandName](fixture, index, variant);
        if (response?.ok) {
          acceptedCommands.add(commandName);
        }
      }
      clock.advanceSeconds(3600);
      await runJobs();

      expect(logLines.filter((line) => line.includes('"level":50'))).toEqual([]);
      expect(await findInvariantViolations(context)).toEqual([]);
      expect(await getRecordedTotals()).toEqual(await gateway.ledger.getTotals());
      expect(await getReportedCollection(fixture.admin)).toBe(await sumValidReceipts());
    });

    await fc.assert(property, { seed: 20270108, numRuns: 25, endOnFailure: true });
    // Guards against sequences in which every request is refused.
    expect([...acceptedCommands]).toEqual(
      expect.arrayContaining([
        'voidPayment',
        'transferSeat',
        'cancelSeat',
        'answerOffer',
        'sendRefund',
      ]),
    );
  },
);
