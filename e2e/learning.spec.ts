import {
  chooseCsvFile,
  chooseFile,
  getButton,
  getLabel,
  getText,
  payAtGateway,
  pickDate,
  pressButton,
  readOpenPdf,
} from './support/actions';
import { expect, test } from './support/fixtures';

const QUESTIONS = [1, 2, 3].map((number) => ({
  text: `Which agent suits fire ${number}?`,
  options: ['Water', 'Foam'],
  correctIndex: 1,
}));

async function createClass(server) {
  const faculty = await server.createUser({ role: 'faculty' });
  const student = await server.createUser();
  const batch = await server.createBatch({ facultyIds: [faculty.id] });
  const { payment } = await server.createPaidBooking(student, batch);
  return { faculty, student, batch, payment };
}

async function createOpenTest(server) {
  const { faculty, student, batch } = await createClass(server);
  const opensAt = await server.advanceClock(0);
  const { id: testId } = await server.sendRequest('POST /faculty/tests', {
    user: faculty,
    body: {
      batchId: batch.id,
      title: 'Fire theory',
      durationMin: 10,
      passPercent: 60,
      opensAt,
      closesAt: new Date(opensAt.getTime() + 3_600_000),
      showAnswers: false,
      questions: QUESTIONS,
    },
  });
  return { student, testId };
}

async function submitAnswers(server, user, testId, answers) {
  const attempt = await server.sendRequest(`POST /tests/${testId}/attempts`, { user });
  await server.sendRequest(`POST /attempts/${attempt.id}/submit`, {
    user,
    body: { answers, revision: 1 },
  });
}

async function answerAndSubmit(page, optionLabels) {
  for (const [index, name] of optionLabels.entries()) {
    await page.getByRole('radio', { name }).click();
    await pressButton(page, index < optionLabels.length - 1 ? 'Next' : 'Submit');
  }
  await pressButton(page, 'Yes, submit');
}

async function openImporter(page) {
  await getLabel(page, 'Title').fill('Lights');
  await pressButton(page, 'Next: questions');
  await pressButton(page, 'Import');
}

test('acceptance check 8: a test answered offline is submitted on reconnect', async ({
  server,
  openApp,
}) => {
  const { student } = await createOpenTest(server);
  const page = await openApp('/tests', student);
  await pressButton(page, /Fire theory/);
  await pressButton(page, 'Start');
  await getText(page, 'Question 1 of 3').waitFor();

  await page.context().setOffline(true);
  await answerAndSubmit(page, ['B. Foam', 'A. Water', 'B. Foam']);
  await getText(page, 'Waiting for a connection').waitFor();
  await page.context().setOffline(false);

  await expect(getText(page, '66.67%')).toBeVisible();
  await expect(getText(page, 'Passed')).toBeVisible();
});

test('acceptance check 9: Start on an attempted test shows "Already attempted" and the result', async ({
  server,
  openApp,
}) => {
  const { student, testId } = await createOpenTest(server);
  const page = await openApp(`/tests/${testId}`, student);
  await getButton(page, 'Start').waitFor();
  await submitAnswers(server, student, testId, [1, 1, 1]);

  await pressButton(page, 'Start');

  await expect(getText(page, '100%')).toBeVisible();
  await expect(getText(page, 'Already attempted')).toBeVisible();
});

test('faculty import a CSV file, and regrade after correcting its key', async ({
  server,
  openApp,
}) => {
  const { faculty, student } = await createClass(server);
  const page = await openApp('/faculty', faculty);
  await pressButton(page, /1 student/);
  await pressButton(page, 'New test');
  await pickDate(page, 'Closes date', await server.getDateAfter(2));
  await openImporter(page);
  await chooseCsvFile(page, 'Choose a file', [
    'Question;Option A;Option B;Answer',
    'Port light?;Red;Green;B',
  ]);
  await pressButton(page, 'Add 1 question');
  await pressButton(page, 'Schedule test');
  await getText(page, 'Test saved').waitFor();
  const { items } = await server.sendRequest('GET /tests', { user: student });
  await submitAnswers(server, student, items[0].id, [0]);

  await pressButton(page, /Lights/);
  await page.getByRole('tab', { name: 'Questions' }).click();
  await getText(page, '0% answered correctly').click();
  await page.getByRole('radio', { name: 'A. Red' }).click();
  await pressButton(page, 'Save and regrade');

  await expect(getText(page, '100% answered correctly')).toBeVisible();
});

test('a PDF that an admin uploads can be read again offline', async ({
  server,
  openApp,
  request,
}) => {
  const { student, payment } = await createClass(server);
  const receipt = await request.get(`${server.url}/payments/${payment.id}/receipt`, {
    headers: { Authorization: `Bearer ${student.token}` },
  });
  const adminPage = await openApp('/admin/study-items', await server.createUser({ role: 'admin' }));
  await pressButton(adminPage, 'Add a PDF');
  await chooseFile(adminPage, 'PDF: Choose', {
    name: 'sample.pdf',
    mimeType: 'application/pdf',
    buffer: await receipt.body(),
  });
  await getLabel(adminPage, 'Title').fill('Sample receipt');
  await getLabel(adminPage, 'Subject').fill('Cargo & 100% safety');
  await getLabel(adminPage, 'Topic').fill('Papers / records');
  await pressButton(adminPage, 'Save item');
  await getText(adminPage, 'Item saved').waitFor();

  const page = await openApp('/learn', student);
  await pressButton(page, 'Cargo & 100% safety');
  await getText(page, 'Papers / records').click();
  await pressButton(page, /Sample receipt/);
  await readOpenPdf(page);
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await pressButton(page, /Available offline/);

  expect(await readOpenPdf(page)).toContain('Arjun Nair');
});

test('an Olympiad runs from creation to an opened e-certificate', async ({ server, openApp }) => {
  const adminPage = await openApp('/admin/olympiads', await server.createUser({ role: 'admin' }));
  await pressButton(adminPage, 'New edition');
  await getLabel(adminPage, 'Edition name').fill('Monsoon Olympiad');
  await getLabel(adminPage, 'Entry fee').fill('250');
  await pickDate(adminPage, 'Registration opens date', await server.getDateAfter(-1));
  await pickDate(adminPage, 'Registration closes date', await server.getDateAfter(1));
  await pressButton(adminPage, 'Save edition');
  await pressButton(adminPage, 'Write the paper: Monsoon Olympiad');
  await pickDate(adminPage, 'Closes date', await server.getDateAfter(2));
  await openImporter(adminPage);
  await getLabel(adminPage, 'Or paste questions').fill(
    '1. Port light?\n(a) Red\n(b) Green\nAns: a',
  );
  await pressButton(adminPage, 'Preview pasted text');
  await pressButton(adminPage, 'Add 1 question');
  await pressButton(adminPage, 'Schedule test');
  await getText(adminPage, 'Test saved').waitFor();

  const page = await openApp('/olympiad', await server.createUser({ fullName: "Zoë D'Souza" }));
  await payAtGateway(page, 'Register for ₹250');
  await pressButton(page, 'View Olympiad');
  await pressButton(page, 'Start');
  await getText(page, /within 60 seconds/).waitFor();
  await pressButton(page, 'Start');
  await answerAndSubmit(page, ['A. Red']);
  await getText(page, 'Answers submitted').waitFor();

  await server.advanceClock(4 * 86_400);
  await pressButton(adminPage, 'Results: Monsoon Olympiad');
  await pressButton(adminPage, 'Publish results');
  await pressButton(adminPage, 'Yes, publish');
  await getText(adminPage, 'Rank 1').waitFor();
  await page.goto('/olympiad');
  await pressButton(page, 'View e-certificate');

  expect(await readOpenPdf(page)).toContain("Zoë D'Souza took part in Monsoon Olympiad, rank 1");
});
