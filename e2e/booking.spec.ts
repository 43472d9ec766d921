import {
  getButton,
  getLabel,
  getText,
  payAtGateway,
  pressButton,
  readOpenPdf,
  signUp,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function createBatchWithOneSeatLeft(server) {
  const batch = await server.createBatch({ capacity: 2 });
  await server.createPaidBooking(await server.createUser(), batch);
  return batch;
}

test('acceptance check 1: holding the last seat disables Book for another student', async ({
  server,
  openApp,
}) => {
  const batch = await createBatchWithOneSeatLeft(server);
  const firstPage = await openApp(`/checkout/${batch.id}`, await server.createUser());

  await pressButton(firstPage, 'Pay ₹10,000');
  await getText(firstPage, 'Confirming your payment').waitFor();

  const secondPage = await openApp(`/courses/${batch.courseId}`, await server.createUser());
  await expect(getText(secondPage, 'Full · 0 seats left')).toBeVisible();
  await expect(getButton(secondPage, /^Book /)).toBeDisabled();
});

test('acceptance check 2: an unpaid hold is cancelled after 15 minutes', async ({
  server,
  openApp,
}) => {
  const [user, batch] = await Promise.all([
    server.createUser(),
    createBatchWithOneSeatLeft(server),
  ]);
  const { enrolment } = await server.createHold(user, batch);

  await server.advanceClock(15 * 60);

  const page = await openApp(`/enrolments/${enrolment.id}`, user);
  await expect(getText(page, 'Cancelled')).toBeVisible();
  await page.goto(`/courses/${batch.courseId}`);
  await expect(getText(page, '1 seat left')).toBeVisible();
});

test('acceptance check 3: a minimum payment leaves a balance and a receipt', async ({
  server,
  openApp,
}) => {
  const batch = await server.createBatch({ fee: 1_000_000, minPayment: 300_000 });
  const page = await openApp(`/checkout/${batch.id}`, await server.createUser());

  await page.getByRole('radio', { name: 'Minimum' }).click();
  await payAtGateway(page, 'Pay ₹3,000');

  await pressButton(page, 'View receipt');
  expect(await readOpenPdf(page)).toContain('₹3,000');
  await pressButton(page, 'Back');
  await pressButton(page, 'View enrolment');
  await expect(getText(page, 'Part paid')).toBeVisible();
  await expect(getLabel(page, 'Balance: ₹7,000')).toBeVisible();
});

test('acceptance check 12: Profile prompts for sign-in, then shows no enrolments', async ({
  server,
  openApp,
}) => {
  const page = await openApp('/');
  await page.getByRole('tab', { name: 'Profile' }).click();

  await pressButton(page, 'Sign in');
  await signUp(page, server, { email: 'check-12@example.com' });

  await expect(getText(page, 'No enrolments yet — browse courses')).toBeVisible();
});

test('a visitor finds a course, signs up, pays and opens the receipt', async ({
  server,
  openApp,
}) => {
  const page = await openApp('/courses');

  await getLabel(page, 'Search by code or name').fill('ship security');
  await pressButton(page, /Ship Security Officer/);
  await getButton(page, /^Book /)
    .last()
    .click();
  await signUp(page, server, { email: 'first-booking@example.com' });
  await payAtGateway(page, 'Pay ₹4,500');
  await pressButton(page, 'View receipt');

  expect(await readOpenPdf(page)).toContain("Zoë D'Souza");
});

test('a failed payment is retried on the same hold', async ({ server, openApp }) => {
  const batch = await server.createBatch({ capacity: 1 });
  const page = await openApp(`/checkout/${batch.id}`, await server.createUser());

  await payAtGateway(page, 'Pay ₹10,000', 'Fail');
  await payAtGateway(page, 'Retry');

  await expect(getText(page, 'Your seat is confirmed')).toBeVisible();
});

test('a student pays the balance from Profile', async ({ server, openApp }) => {
  const user = await server.createUser();
  await server.createPaidBooking(user, await server.createBatch(), 'minimum');
  const page = await openApp('/profile', user);

  await pressButton(page, 'Pay balance');
  await payAtGateway(page, 'Pay');
  await getText(page, 'Payment received').waitFor();
  await pressButton(page, 'Back');

  await expect(getText(page, 'Paid')).toBeVisible();
});
