import { expect, it } from 'vitest';
import { createHold, createPaidBooking } from '../support/booking.ts';
import { createBatch, createCourse, createStudent } from '../support/factories.ts';
import { database } from '../support/test-server.ts';

async function getQuote(student, batch) {
  const response = await student.api.get(`/batches/${batch.id}/quote`).expect(200);
  return response.body;
}

it.each([
  [800, 800],
  [8000, 4500],
])('lets a member with %i coins use %i on a ₹10,000 fee', async (coinBalance, maxCoins) => {
  const student = await createStudent({ memberUntil: '2027-12-31', coinBalance });

  const quote = await getQuote(student, await createBatch({ fee: 1_000_000 }));

  expect(quote).toMatchObject({ grossFee: 1_000_000, discount: 100_000, maxCoins });
});

it('rounds the discount half up to a paisa', async () => {
  const student = await createStudent({ memberUntil: '2027-12-31' });

  expect((await getQuote(student, await createBatch({ fee: 10_005 }))).discount).toBe(1001);
});

it('raises a minimum payment that would leave under ₹1', async () => {
  const batch = await createBatch({ fee: 300_050, minPayment: 300_000 });

  expect((await getQuote(await createStudent(), batch)).minPayment).toBe(300_050);
});

it("returns the student's own hold on a full batch", async () => {
  const [student, batch] = await Promise.all([createStudent(), createBatch({ capacity: 1 })]);
  const { enrolment } = await createHold(student, batch);

  expect((await getQuote(student, batch)).activeEnrolment.id).toBe(enrolment.id);
});

it('warns about dates that overlap another enrolment', async () => {
  const [student, course] = await Promise.all([createStudent(), createCourse({ code: 'MFA' })]);
  await createPaidBooking(
    student,
    await createBatch({ courseId: course.id, startDate: '2027-03-01', endDate: '2027-03-05' }),
  );

  const quote = await getQuote(student, await createBatch({ startDate: '2027-03-05' }));

  expect(quote.warnings).toEqual(['These dates overlap your MFA batch of 1 Mar 2027.']);
});

it('warns about a missing prerequisite', async () => {
  const [batch, prerequisite] = await Promise.all([createBatch(), createCourse({ code: 'BST' })]);
  await database
    .insertInto('courseRelations')
    .values({ courseId: batch.courseId, kind: 'prerequisite', relatedCourseId: prerequisite.id })
    .execute();

  expect((await getQuote(await createStudent(), batch)).warnings).toEqual([
    expect.stringContaining('You need BST first'),
  ]);
});
