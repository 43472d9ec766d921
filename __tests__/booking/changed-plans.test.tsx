import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildEnrolment, buildQuote } from '@/dev/testing/fixtures/booking';
import { buildBatch, buildCourseDetail } from '@/dev/testing/fixtures/catalogue';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildAdmin, buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

describe('cancellation', () => {
  function openCancellation(user) {
    backend.setResponse('previewCancellation', {
      enrolment: buildEnrolment({ paid: 300_000 }),
      chargePercent: 25,
      charge: 250_000,
      refund: 50_000,
    });
    backend.setResponse('cancelEnrolment');
    return renderApp('/enrolments/enrolment-1/cancel', { user });
  }

  it('is explained at Checkout', async () => {
    backend.setResponse('getQuote', buildQuote());

    await renderApp('/checkout/batch-1', { user: buildUser() });

    expect(await screen.findByLabelText('15 to 30 days ahead: 50%')).toBeOnTheScreen();
  });

  it('confirms the refund that it shows', async () => {
    await openCancellation(buildUser());
    await screen.findByLabelText('Refund: ₹500');

    await pressButton('Confirm cancellation');

    expect(backend.getRequests('cancelEnrolment')[0].body).toEqual({ expectedRefund: 50_000 });
  });

  it('offers a transfer instead', async () => {
    await openCancellation(buildUser());

    await pressButton('Transfer to another batch instead');

    expect(await screen.findByRole('heading', { name: 'Transfer' })).toBeOnTheScreen();
  });

  it('lets the office waive the charge with a reason', async () => {
    await openCancellation(buildAdmin());

    await pressControl('switch', 'Waive the charge');
    await typeText('Reason for the waiver', 'Recalled');
    await pressButton('Confirm cancellation');

    expect(backend.getRequests('cancelEnrolment')[0].body).toEqual({
      expectedRefund: 300_000,
      waiverReason: 'Recalled',
    });
  });

  it('of a batch offers a free transfer or a full refund in place of payment', async () => {
    backend.setResponse('listEnrolments', buildPage([buildEnrolment({ isBatchCancelled: true })]));

    await renderApp('/profile', { user: buildUser() });

    expect(
      await screen.findAllByRole('button', { name: /Free transfer|Full refund/ }),
    ).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Pay balance' })).toBeNull();
  });
});

describe('transfer', () => {
  it('points to the office once it is too late in the app', async () => {
    backend.setResponse('getEnrolment', buildEnrolment({ canTransfer: false, canCancel: false }));

    await renderApp('/enrolments/enrolment-1', { user: buildUser() });

    expect(await screen.findByRole('button', { name: 'Call' })).toBeOnTheScreen();
  });

  it('confirms the charge plus the fee increase', async () => {
    const batch = buildBatch({ id: 'batch-2', startDate: '2027-04-05', endDate: '2027-04-09' });
    backend.setResponse('previewTransfer', {
      enrolment: buildEnrolment(),
      transferCharge: 50_000,
      minChargePercent: 25,
      options: [{ batch, feeIncrease: 100_000 }],
    });
    backend.setResponse('transferEnrolment');
    await renderApp('/enrolments/enrolment-1/transfer', { user: buildUser() });

    await pressControl('radio', /5 Apr/);
    await screen.findByLabelText('Added to the fee: ₹1,500');
    await pressButton('Confirm transfer');

    expect(backend.getRequests('transferEnrolment')[0].body).toEqual({
      batchId: 'batch-2',
      expectedAddedFee: 150_000,
    });
  });
});

describe('waitlist', () => {
  const fullBatch = buildBatch({ status: 'full', seatsLeft: 0 });
  const entry = { ...fullBatch, batchId: fullBatch.id, position: 2, offerExpiresAt: null };

  function openCourse(entries) {
    backend.setResponse('getCourse', buildCourseDetail({ batches: [fullBatch] }));
    backend.setResponse('listWaitlistEntries', buildPage(entries));
    return renderApp('/courses/course-1', { user: buildUser() });
  }

  it('shows the position after joining', async () => {
    backend.setResponse('joinWaitlist');
    await openCourse([]);
    backend.setResponse('listWaitlistEntries', buildPage([entry]));

    await pressButton('Join waitlist');

    expect(await screen.findByText('You are number 2 on the waitlist')).toBeOnTheScreen();
  });

  it('is left after a confirmation', async () => {
    backend.setResponse('leaveWaitlist');
    await openCourse([entry]);

    await pressButton('Leave');
    await pressButton('Leave waitlist');

    expect(backend.getRequests('leaveWaitlist')).toHaveLength(1);
  });

  it('lets an offer be paid for although the batch is full', async () => {
    const offerExpiresAt = '2027-02-01T16:30:00Z';
    backend.setResponse('getQuote', buildQuote({ batch: fullBatch, offerExpiresAt }));
    await openCourse([{ ...entry, offerExpiresAt }]);

    await pressButton('Accept offer');

    expect(await screen.findByRole('button', { name: 'Pay ₹10,000' })).toBeEnabled();
  });
});
