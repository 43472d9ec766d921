import readExcelFile from 'read-excel-file/node';
import { beforeEach, expect, it } from 'vitest';
import { createPaidBooking, postWithKey } from '../support/booking.ts';
import { createAdmin, createBatch, createCourse, createStudent } from '../support/factories.ts';
import { createCashBooking, requestCancellation, requestVoid } from '../support/front-desk.ts';
import { listRows } from '../support/rows.ts';
import { clock } from '../support/test-server.ts';

let admin, batch, onlineBooking;

// On 1 February: ₹10,000 online, ₹3,000 in cash, and ₹4,000 in cash that was voided.
beforeEach(async () => {
  admin = await createAdmin({ fullName: 'Meera Iyer' });
  batch = await createBatch({ fee: 1_000_000, capacity: 12, startDate: '2027-03-10' });
  onlineBooking = await createPaidBooking(await createStudent(), batch);
  await createCashBooking(admin, await createStudent({ mobile: '+919123456789' }), batch, 300_000);
  const mistake = await createCashBooking(admin, await createStudent(), batch, 400_000);
  await requestVoid(admin, mistake.latestPayment);
});

async function getReport(path) {
  const response = await admin.api.get(`/admin/reports/${path}`).expect(200);
  return response.body;
}

async function readExportedCells(path) {
  const response = await admin.api.get(path).responseType('blob').expect(200);
  return (await readExcelFile(response.body)).flatMap((sheet) => sheet.data.flat());
}

it("totals the day's collection by method and staff member, with voids apart", async () => {
  expect(await getReport('collection?date=2027-02-01')).toMatchObject({
    collected: 1_300_000,
    voided: 400_000,
    byMethod: [
      { label: 'Cash', amount: 300_000 },
      { label: 'Online', amount: 1_000_000 },
    ],
    byStaff: [{ label: 'Meera Iyer · Cash', amount: 300_000 }],
  });
});

it('reports a refund on the Indian day that it was paid', async () => {
  await requestCancellation(admin, onlineBooking.enrolment);
  const [refund] = await listRows('refunds');
  clock.freezeAt('2027-02-01T18:31:00Z');
  await postWithKey(admin, `/admin/refunds/${refund.id}/gateway-payout`);

  expect(await getReport('collection?date=2027-02-02')).toMatchObject({
    collected: 0,
    refunded: 750_000,
  });
});

it('lists balances by start date and marks the overdue ones', async () => {
  await createCashBooking(
    admin,
    await createStudent(),
    await createBatch({ startDate: '2027-02-01' }),
    900_000,
  );

  expect((await getReport('balances')).items).toMatchObject([
    { balance: 100_000, isOverdue: true },
    { balance: 700_000, isOverdue: false },
    { balance: 1_000_000, isOverdue: false },
  ]);
});

it('totals each month without its voids', async () => {
  expect((await getReport('monthly')).items.slice(0, 2)).toEqual([
    { month: '2027-02', amount: 1_300_000 },
    { month: '2027-01', amount: 0 },
  ]);
});

it('takes a later void off the month of its receipt', async () => {
  const mistake = await createCashBooking(admin, await createStudent(), batch, 500_000);
  clock.freezeAt('2027-03-01T10:00:00+05:30');

  await requestVoid(admin, mistake.latestPayment);

  expect((await getReport('monthly')).items.slice(0, 2)).toEqual([
    { month: '2027-03', amount: 0 },
    { month: '2027-02', amount: 1_300_000 },
  ]);
});

it.each([
  ['collection/export?date=2027-02-01', 13_000],
  ['balances/export', 7000],
  ['monthly/export', 13_000],
  ['occupancy/export?month=2027-03', 25],
])('%s has the number %i', async (path, expectedCell) => {
  expect(await readExportedCells(`/admin/reports/${path}`)).toContain(expectedCell);
});

it('exports the roster with mobile numbers as text', async () => {
  expect(await readExportedCells(`/admin/batches/${batch.id}/roster/export`)).toContain(
    '+919123456789',
  );
});

it('flags missing documents on the roster', async () => {
  const course = await createCourse({ requiredDocTypes: ['passport'] });
  const { enrolment } = await createPaidBooking(
    await createStudent(),
    await createBatch({ courseId: course.id }),
  );

  expect(
    (await admin.api.get(`/admin/batches/${enrolment.batchId}/roster`)).body.entries,
  ).toMatchObject([{ missingDocuments: ['Passport'] }]);
});
