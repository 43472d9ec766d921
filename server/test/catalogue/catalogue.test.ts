import { describe, expect, it } from 'vitest';
import { createHold } from '../support/booking.ts';
import { createBatch, createCourse, createStudent } from '../support/factories.ts';
import { api, clock } from '../support/test-server.ts';

describe('GET /courses', () => {
  it('takes the lowest fee from upcoming batches only', async () => {
    const { id: courseId } = await createCourse();
    await createBatch({ courseId, fee: 900_000 });
    await createBatch({ courseId, fee: 800_000 });
    await createBatch({ courseId, fee: 100_000, startDate: '2027-01-10' });
    await createBatch({ courseId, fee: 200_000, status: 'closed' });

    expect((await api.get('/courses')).body.items).toMatchObject([{ lowestUpcomingFee: 800_000 }]);
  });

  it('leaves out an inactive course', async () => {
    await createCourse({ active: false });

    expect((await api.get('/courses')).body.items).toEqual([]);
  });

  it('keeps only courses with a batch wholly inside the dates ashore', async () => {
    const fittingBatch = await createBatch({ startDate: '2027-03-01', endDate: '2027-03-10' });
    await createBatch({ startDate: '2027-03-08', endDate: '2027-03-11' });
    await createBatch({ startDate: '2027-02-28', endDate: '2027-03-02' });

    const { body } = await api.get('/courses?ashoreFrom=2027-03-01&ashoreUntil=2027-03-10');

    expect(body.items).toMatchObject([{ id: fittingBatch.courseId }]);
  });

  it('answers 304 when the list is unchanged', async () => {
    await createBatch();
    const { headers } = await api.get('/courses');

    expect((await api.get('/courses').set('If-None-Match', headers.etag)).status).toBe(304);
  });
});

describe('GET /courses/{courseId}', () => {
  it('labels the required documents', async () => {
    const course = await createCourse({ requiredDocTypes: ['coc', 'bst_certificate', 'eye_test'] });

    const { body } = await api.get(`/courses/${course.id}`);

    expect(body.requiredDocumentLabels).toEqual([
      'Certificate of competency',
      'BST certificate',
      'Eye test',
    ]);
  });

  it.each([
    ['2027-02-01', 900_000],
    ['2027-01-31', null],
  ])('gives a member until %s the member fee %s on 1 February', async (memberUntil, memberFee) => {
    const [student, batch] = await Promise.all([
      createStudent({ memberUntil }),
      createBatch({ fee: 1_000_000 }),
    ]);

    expect((await student.api.get(`/courses/${batch.courseId}`)).body.batches).toMatchObject([
      { memberFee },
    ]);
  });

  it.each([
    ['2027-02-28T23:59:59+05:30', 'open'],
    ['2027-03-01T00:00:00+05:30', 'closed'],
  ])('at %s shows a batch of 1 March as %s', async (now, status) => {
    const batch = await createBatch({ startDate: '2027-03-01' });
    clock.freezeAt(now);

    expect((await api.get(`/courses/${batch.courseId}`)).body.batches).toMatchObject([{ status }]);
  });

  it('shows the seat of an expired hold as free before any job runs', async () => {
    const batch = await createBatch({ capacity: 1 });
    await createHold(await createStudent(), batch);
    clock.advanceSeconds(15 * 60);

    const { body } = await api.get(`/courses/${batch.courseId}`);

    expect(body.batches).toMatchObject([{ seatsLeft: 1, status: 'open' }]);
  });
});

describe('GET /home', () => {
  it('lists only upcoming batches that have seats', async () => {
    const openBatch = await createBatch();
    await createBatch({ startDate: '2027-02-01' });
    await createHold(await createStudent(), await createBatch({ capacity: 1 }));

    expect((await api.get('/home')).body.upcomingBatches).toMatchObject([{ id: openBatch.id }]);
  });
});
