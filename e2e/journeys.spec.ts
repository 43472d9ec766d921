import {
  chooseCsvFile,
  getLabel,
  getText,
  payAtGateway,
  pickDate,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a mate books three refreshers within his leave, and cancels the last when recalled', async ({
  server,
  openApp,
}) => {
  const names = ['Shore leave refresher A', 'Shore leave refresher B', 'Shore leave refresher C'];
  for (const [index, name] of names.entries()) {
    await server.createBatch({
      course: { name },
      startDate: await server.getDateAfter(20 + index * 10),
    });
  }
  const page = await openApp('/courses', await server.createUser());
  await pressButton(page, 'Dates ashore');
  await pickDate(page, 'Last day', await server.getDateAfter(42));
  await pressButton(page, 'Show courses');
  await getLabel(page, 'Search by code or name').fill('shore leave');
  for (const name of names) {
    await pressButton(page, new RegExp(name));
    await getText(page, 'While you are ashore').waitFor();
    await pressButton(page, /^Book \d/);
    await payAtGateway(page, 'Pay ₹10,000');
    await pressButton(page, 'Book another');
  }

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, /refresher C.*Paid/);
  await pressButton(page, 'Cancel booking');
  await pressButton(page, 'Confirm cancellation');

  await expect(getText(page, /^Refund of ₹7,500 is waiting/)).toBeVisible();
});

test("the cash that a clerk collects is under her name in the day's report", async ({
  server,
  openApp,
}) => {
  const student = await server.createUser({ fullName: 'Devendra Tandel' });
  await server.createPaidBooking(student, await server.createBatch(), 'minimum');
  const page = await openApp(
    '/admin',
    await server.createUser({ role: 'admin', fullName: 'Asha Pawar' }),
  );
  await pressButton(page, 'Front desk');
  await getLabel(page, 'Search students').fill('devendra');
  await pressButton(page, /Devendra Tandel/);
  await pressButton(page, 'Collect ₹7,000');
  await pressButton(page, 'Issue receipt');
  await pressButton(page, 'Done');
  await getText(page, 'Paid').waitFor();

  await page.goto('/admin/reports/collection');
  await pickDate(page, 'Day', await server.getDateAfter(0));

  await expect(getLabel(page, 'Asha Pawar · Cash: ₹7,000')).toBeVisible();
});

test('faculty import 200 questions, and replace them with a corrected file', async ({
  server,
  openApp,
}) => {
  const header = 'Question,Option A,Option B,Answer';
  const rows = Array.from({ length: 200 }, (_, index) => `Is ${index} a bearing?,Yes,No,A`);
  const faculty = await server.createUser({ role: 'faculty' });
  const batch = await server.createBatch({ facultyIds: [faculty.id] });
  const page = await openApp(`/faculty/batches/${batch.id}`, faculty);
  await pressButton(page, 'New test');
  await getLabel(page, 'Title').fill('Bearings');
  await pickDate(page, 'Closes date', await server.getDateAfter(2));
  await pressButton(page, 'Next: questions');
  await pressButton(page, 'Import');
  await chooseCsvFile(page, 'Choose a file', [header, ...rows.with(99, 'No answer?,Yes,No,')]);
  await getText(page, /^Row 101/).waitFor();
  await pressButton(page, 'Add 199 questions');

  await pressButton(page, 'Import');
  await chooseCsvFile(page, 'Choose a file', [header, ...rows]);
  await pressButton(page, 'Replace the test’s 199 questions');
  await pressButton(page, 'Schedule test');

  await expect(getText(page, '200 questions · 0 attempts')).toBeVisible();
});
