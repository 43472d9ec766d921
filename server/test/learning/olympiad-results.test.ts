import { describe, expect, it } from 'vitest';
import {
  buildTestInput,
  downloadFile,
  getBody,
  startAttempt,
  submitAttempt,
} from '../support/assessments.ts';
import { createFaculty, createStudent } from '../support/factories.ts';
import { createEntrant, createOlympiad, getEntry } from '../support/olympiads.ts';
import { readPdfText } from '../support/pdf.ts';
import { listNotificationTitles, listRows } from '../support/rows.ts';
import { api, clock, runJobs } from '../support/test-server.ts';

function publishResults({ admin, id }, time = '12:01') {
  clock.freezeAt(`2027-02-01T${time}:00+05:30`);
  return admin.api.post(`/admin/olympiads/${id}/results/publish`);
}

describe('the paper', () => {
  it('is always shuffled', async () => {
    expect((await createOlympiad()).test.shuffleQuestions).toBe(true);
  });

  it('is out of the reach of faculty', async () => {
    const olympiad = await createOlympiad();
    const faculty = await createFaculty();

    await faculty.api.get(`/faculty/tests/${olympiad.test.id}`).expect(404);
    await faculty.api
      .post('/faculty/tests')
      .send(buildTestInput({ olympiadId: olympiad.id }))
      .expect(403);
  });

  it.each([
    [60, 200],
    [61, 422],
  ])('answers a submission %i s after the deadline with %i', async (seconds, status) => {
    const olympiad = await createOlympiad();
    const attempt = await startAttempt(await createEntrant(olympiad), olympiad.test);
    clock.advanceSeconds(600 + seconds);

    expect((await attempt.submit([0, 1, 2])).status).toBe(status);
  });

  it('hides the score and the key until results are published', async () => {
    const olympiad = await createOlympiad();
    const entrant = await createEntrant(olympiad);
    const hiddenGrade = { correctCount: null, scorePercent: null, passed: null };

    expect(await submitAttempt(entrant, olympiad.test, [0, 1, 2])).toMatchObject(hiddenGrade);
    expect(await getBody(entrant, `/tests/${olympiad.test.id}`)).toMatchObject({
      attempt: hiddenGrade,
      review: [],
    });
    expect((await getEntry(entrant)).attempt).toMatchObject(hiddenGrade);
  });
});

describe('results', () => {
  async function createRankedEntrant() {
    const olympiad = await createOlympiad();
    const entrant = await createEntrant(olympiad, { fullName: "Zoë D'Souza" });
    await submitAttempt(entrant, olympiad.test, [0, 1, 2]);
    await publishResults(olympiad).expect(204);
    return { olympiad, entrant, entry: await getEntry(entrant) };
  }

  it('cannot be published while the test is open', async () => {
    await publishResults(await createOlympiad(), '11:59').expect(422);
  });

  it('ranks by score, then by time, and shares a tied rank', async () => {
    const olympiad = await createOlympiad();
    const entrants = [];
    for (const [operation, answers, seconds] of [
      ['submit', [0, 1, null], 10],
      ['save', [0, 1, 2], 10],
      ['submit', [0, 1, 2], 90],
      ['submit', [0, 1, 2], 60],
      ['submit', [0, 1, 2], 60],
    ]) {
      entrants.push(await createEntrant(olympiad));
      const attempt = await startAttempt(entrants.at(-1), olympiad.test);
      clock.advanceSeconds(seconds);
      await attempt[operation](answers);
    }

    await publishResults(olympiad);

    const entries = await Promise.all(entrants.map(getEntry));
    expect(entries.map((entry) => entry.rank)).toEqual([5, 4, 3, 1, 1]);
  });

  it('gives an absent entrant no certificate', async () => {
    const olympiad = await createOlympiad();
    const entrant = await createEntrant(olympiad);
    await publishResults(olympiad);

    await entrant.api
      .get(`/olympiad-entries/${(await getEntry(entrant)).id}/certificate`)
      .expect(404);
  });

  it('notifies an entrant once', async () => {
    const { olympiad, entrant } = await createRankedEntrant();

    await publishResults(olympiad).expect(204);

    expect(await listNotificationTitles(entrant)).toEqual([
      'Payment received',
      'Olympiad results published',
    ]);
  });

  it('prints the name and rank on the e-certificate', async () => {
    const { entrant, entry } = await createRankedEntrant();

    expect(await readPdfText(await downloadFile(entrant, entry.certPdfPath))).toContain(
      "Zoë D'Souza took part in Olympiad 2027, rank 1",
    );
  });

  it('issues a certificate that anyone can verify', async () => {
    await createRankedEntrant();

    await runJobs();

    const [credential] = await listRows('credentials');
    expect((await api.get(`/verify/${credential.verificationToken}`)).text).toContain(
      'Olympiad 2027, rank 1',
    );
  });

  it.each([
    ['another student', createStudent],
    ['faculty', createFaculty],
  ])('hides the e-certificate from %s', async (_, createOutsider) => {
    const { entry } = await createRankedEntrant();

    await (await createOutsider()).api.get(entry.certPdfPath).expect(404);
  });

  it('fixes the key once ranks are published', async () => {
    const { olympiad } = await createRankedEntrant();

    await olympiad.admin.api
      .patch(`/faculty/tests/${olympiad.test.id}/key`)
      .send({ questionIndex: 0, correctIndex: 1 })
      .expect(422);
  });
});
