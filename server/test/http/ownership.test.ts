import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import openApi from '../../openapi.json' with { type: 'json' };
import { buildTestInput, createCourseTest, startAttempt } from '../support/assessments.ts';
import { createAdmin, createBatch } from '../support/factories.ts';
import { createCashBooking } from '../support/front-desk.ts';
import { changeStatus, uploadDocument } from '../support/records.ts';
import { listRows } from '../support/rows.ts';
import { database, pool } from '../support/test-server.ts';

// The id in these paths names a record that everyone shares. Any other route with an id is tested.
const SHARED_RECORD_PATHS = /^\/(courses|batches|olympiads|posts|study-items)\//;

const operations = Object.entries(openApi.paths)
  .filter(([path]) => path.includes('{') && !SHARED_RECORD_PATHS.test(path))
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { tags }]) => ({ method, path, access: tags[0] })),
  )
  .filter(({ access }) => access === 'user' || access === 'faculty');

async function createRankedEntry(admin, student) {
  const window = { regOpens: '2027-01-01T00:00:00Z', regCloses: '2027-01-31T00:00:00Z' };
  const { body: olympiad } = await admin.api
    .post('/admin/olympiads')
    .send({ edition: 'Olympiad 2027', fee: 0, ...window })
    .expect(200);
  await admin.api
    .post('/faculty/tests')
    .send(buildTestInput({ olympiadId: olympiad.id }))
    .expect(200);
  return database
    .insertInto('olympiadEntries')
    .values({ olympiadId: olympiad.id, userId: student.id, rank: 1 })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Creates one of every private record, and a request for `operation` that is valid for its owner. */
async function createOwnedRecords({ method, path, access }) {
  const [admin, { student, faculty, batch, test }] = await Promise.all([
    createAdmin(),
    createCourseTest(),
  ]);
  const enrolment = await createCashBooking(
    admin,
    student,
    await createBatch({ startDate: '2027-01-04' }),
  );
  await changeStatus(admin, enrolment, 'issued').expect(204);
  const ids = {
    attemptId: (await startAttempt(student, test)).id,
    batchId: batch.id,
    documentId: (await uploadDocument(student)).id,
    enrolmentId: enrolment.id,
    entryId: (await createRankedEntry(admin, student)).id,
    notificationId: (await listRows('notifications', { userId: student.id }))[0].id,
    paymentId: enrolment.latestPayment.id,
    testId: test.id,
  };
  // Each route reads only the fields that it declares.
  const body = {
    ...buildTestInput({ batchId: batch.id }),
    amount: 100,
    expectedRefund: 0,
    expectedAddedFee: 0,
    answers: [1, 1, 1],
    revision: 1,
    questionIndex: 0,
    correctIndex: 1,
  };
  const url = path.replace(/\{(\w+)\}/g, (_match, name) => ids[name]);
  return {
    owner: access === 'faculty' ? faculty : student,
    sendRequest: (user) =>
      user.api[method](url)
        .set('Idempotency-Key', randomUUID())
        .send(method === 'get' ? undefined : body),
  };
}

async function dumpDatabase() {
  const { rows } = await pool.query("select schema_to_xml('public', true, false, '') as xml");
  return rows[0].xml;
}

describe.each(operations)('$method $path', (operation) => {
  it('reaches the record for its owner alone', async () => {
    const [{ owner, sendRequest }, otherBatch] = await Promise.all([
      createOwnedRecords(operation),
      createCourseTest(),
    ]);
    const originalData = await dumpDatabase();

    const studentResponse = await sendRequest(otherBatch.student);
    const facultyResponse = await sendRequest(otherBatch.faculty);

    expect(studentResponse.status).toBe(operation.access === 'faculty' ? 403 : 404);
    expect(facultyResponse.status).toBe(404);
    expect(await dumpDatabase()).toBe(originalData);
    expect((await sendRequest(owner)).status).toBeOneOf([200, 204, 422]);
  });
});
