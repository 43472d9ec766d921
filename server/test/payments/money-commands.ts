import { postWithKey, requestHold, requestPayment } from '../support/booking.ts';
import {
  joinWaitlist,
  leaveWaitlist,
  requestCancellation,
  requestOfficeBooking,
  requestOfficePayment,
  requestTransfer,
  requestVoid,
} from '../support/front-desk.ts';
import { clock, database, gateway, runJobs } from '../support/test-server.ts';

function pickItem(items, index) {
  return items[index % items.length];
}

/** Picks one of the rows of `table` that satisfy `predicate`, or undefined when there is none. */
async function pickRow(table, index, predicate = () => true) {
  const rows = await database.selectFrom(table).selectAll().orderBy('id').execute();
  return pickItem(rows.filter(predicate), index);
}

function getOwner({ students }, row) {
  return students.find((student) => student.id === row.userId);
}

async function settleOrder(index, settle) {
  const payment = await pickRow('payments', index, (row) => row.gatewayRef !== null);
  return payment && settle(payment.gatewayRef);
}

/** Each command takes the fixture and two random numbers. It may be refused, but never crashes. */
export const MONEY_COMMANDS = {
  holdSeat: ({ students, batches }, index, variant) =>
    requestHold(pickItem(students, index), pickItem(batches, variant), {
      coinsUsed: pickItem([0, 0, 200, 500, 0], variant),
      paymentOption: pickItem(['full', 'minimum', 'minimum'], variant),
    }),

  // Picking an order that is already settled redelivers or reorders its events.
  payOrder: (_fixture, index) =>
    settleOrder(index, (gatewayRef) => gateway.completeOrder(gatewayRef)),

  failOrder: (_fixture, index) =>
    settleOrder(index, (gatewayRef) => gateway.completeOrder(gatewayRef, 'failure')),

  payWithoutWebhook: (_fixture, index) =>
    settleOrder(index, (gatewayRef) => gateway.recordOutcome(gatewayRef, 'success')),

  async retryPayment(fixture, index, variant) {
    const enrolment = await pickRow('enrolments', index, (row) => row.balance > 0);
    return (
      enrolment &&
      requestPayment(
        getOwner(fixture, enrolment),
        enrolment,
        pickItem([enrolment.balance, 300_000, 699_950], variant),
      )
    );
  },

  async releaseHold(fixture, index) {
    const enrolment = await pickRow('enrolments', index);
    return (
      enrolment && getOwner(fixture, enrolment).api.post(`/enrolments/${enrolment.id}/release`)
    );
  },

  async advanceClock(_fixture, index, variant) {
    clock.advanceSeconds(pickItem([60, 8 * 60, 16 * 60], index));
    if (variant % 2 === 0) {
      await runJobs();
    }
  },

  bookAtOffice: ({ admin, students, batches }, index, variant) =>
    requestOfficeBooking(admin, pickItem(students, index), pickItem(batches, variant), {
      payment: pickItem(
        [undefined, { amount: 300_000, method: 'cash' }, { amount: 1_000_000, method: 'cash' }],
        variant,
      ),
    }),

  async payAtOffice({ admin }, index) {
    const enrolment = await pickRow('enrolments', index, (row) => row.balance > 0);
    return (
      enrolment &&
      requestOfficePayment(
        admin,
        enrolment.userId,
        { kind: 'enrolment', id: enrolment.id },
        enrolment.balance,
      )
    );
  },

  async voidPayment({ admin }, index) {
    const payment = await pickRow('payments', index, (row) => row.method === 'cash');
    return payment && requestVoid(admin, payment);
  },

  async transferSeat(fixture, index) {
    const enrolment = await pickRow('enrolments', index, (row) => row.status !== 'cancelled');
    const target = fixture.batches.find((batch) => batch.id !== enrolment?.batchId);
    return enrolment && requestTransfer(getOwner(fixture, enrolment), enrolment, target);
  },

  async cancelSeat(fixture, index) {
    const enrolment = await pickRow('enrolments', index, (row) => row.status !== 'cancelled');
    return enrolment && requestCancellation(getOwner(fixture, enrolment), enrolment);
  },

  joinWaitlist: ({ students, batches }, index, variant) =>
    joinWaitlist(pickItem(students, index), pickItem(batches, variant)),

  async answerOffer(fixture, index, variant) {
    const offer = await pickRow('waitlistEntries', index, (row) => row.status === 'offered');
    const batch = fixture.batches.find(({ id }) => id === offer?.batchId);
    return (
      offer &&
      pickItem([requestHold, requestHold, leaveWaitlist], variant)(getOwner(fixture, offer), batch)
    );
  },

  async sendRefund({ admin }, index, variant) {
    const refund = await pickRow('refunds', index);
    gateway.faults.refundState = pickItem(['refunded', 'failed', 'pending'], variant);
    return refund && postWithKey(admin, `/admin/refunds/${refund.id}/gateway-payout`);
  },
};
