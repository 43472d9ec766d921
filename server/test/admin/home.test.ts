import { describe, expect, it } from 'vitest';
import { createHold, createPaidBooking } from '../support/booking.ts';
import { createAdmin, createBatch, createStudent } from '../support/factories.ts';
import { api, clock } from '../support/test-server.ts';

const INSTITUTE = {
  name: 'Fairlead Academy',
  address: 'Plot 14\nHarbour Road',
  privacyNotice: 'We keep your data safe.',
};

async function getAdminHome() {
  const admin = await createAdmin();
  return (await admin.api.get('/admin/home').expect(200)).body;
}

async function updateInstitute(overrides = {}) {
  const admin = await createAdmin();
  return admin.api.put('/admin/institute').send({ ...INSTITUTE, ...overrides });
}

describe("a student's action items", () => {
  it.each([
    [14, 1],
    [15, 0],
  ])('after %i minutes include %i holds', async (minutes, expectedCount) => {
    const student = await createStudent();
    await createHold(student, await createBatch());

    clock.advanceSeconds(minutes * 60);

    expect((await student.api.get('/home')).body.actionItems).toHaveLength(expectedCount);
  });

  it.each([
    { today: '2027-02-28', label: 'Balance due', overdueBalanceCount: 0 },
    { today: '2027-03-01', label: 'Overdue', overdueBalanceCount: 1 },
  ])(
    "show $label on $today, in step with the office's count",
    async ({ today, label, overdueBalanceCount }) => {
      const student = await createStudent();
      await createPaidBooking(student, await createBatch({ startDate: '2027-03-01' }), {
        paymentOption: 'minimum',
      });

      clock.freezeAt(`${today}T00:00:00+05:30`);

      expect((await student.api.get('/home')).body.actionItems).toMatchObject([
        { badge: { label } },
      ]);
      expect(await getAdminHome()).toMatchObject({ overdueBalanceCount });
    },
  );
});

describe('the admin home', () => {
  it('counts only deletion requests that are open', async () => {
    await createStudent({ deletionRequestedAt: clock.now() });
    await createStudent({ deletionRequestedAt: clock.now(), erasedAt: clock.now() });

    expect(await getAdminHome()).toMatchObject({ deletionRequestCount: 1 });
  });

  it('lists the set-up steps that remain', async () => {
    await updateInstitute();

    expect((await getAdminHome()).setupItems).toMatchObject([
      { link: '/admin/courses/new' },
      { link: '/admin/batches/new' },
    ]);
  });
});

describe('institute settings', () => {
  it('store the address on one line and numbers in international form', async () => {
    await updateInstitute({ whatsapp: '91234 56789' });

    expect((await api.get('/institute')).body).toMatchObject({
      address: 'Plot 14, Harbour Road',
      whatsapp: '+919123456789',
    });
  });

  it('refuse a malformed GSTIN', async () => {
    expect((await updateInstitute({ gstin: '1234' })).body.fieldErrors).toHaveProperty('gstin');
  });
});
