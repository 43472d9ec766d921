import {
  enterCode,
  getButton,
  getLabel,
  getText,
  payAtGateway,
  pickDate,
  pressButton,
  readOpenPdf,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a walk-in with no INDoS number pays cash, later signs in and finds the seat', async ({
  server,
  openApp,
}) => {
  const batch = await server.createBatch();
  const officePage = await openApp('/admin/students', await server.createUser({ role: 'admin' }));
  await pressButton(officePage, 'Add a walk-in');
  await getLabel(officePage, 'Full name').fill('Nilesh Koli');
  await pickDate(officePage, 'Date of birth', '2005-07-09');
  await getLabel(officePage, 'Mobile number').fill('9000000777');
  await pressButton(officePage, 'Save student');
  await pressButton(officePage, 'Book a seat');
  await getLabel(officePage, 'Course').selectOption(batch.courseId);
  await officePage.getByRole('radio', { name: '24 seats left' }).click();
  await getLabel(officePage, 'Part payment (optional)').fill('4000');
  await pressButton(officePage, 'Confirm booking');
  await pressButton(officePage, 'View receipt');
  expect(await readOpenPdf(officePage)).toContain('Nilesh Koli');
  await pressButton(officePage, 'Back');
  await pressButton(officePage, 'Done');
  await getText(officePage, 'Part paid').waitFor();

  const page = await openApp('/profile');
  await pressButton(page, 'Sign in');
  await enterCode(page, server, '9000000777');
  await pickDate(page, 'Date of birth', '2005-07-09');
  await pressButton(page, 'Continue');

  await expect(getLabel(page, 'Balance: ₹6,000')).toBeVisible();
});

test('a clerk records a balance, voids it as a mistake and sees the balance again', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ fullName: 'Yusuf Merchant' });
  await server.createPaidBooking(user, await server.createBatch(), 'minimum');
  const page = await openApp('/admin/students', await server.createUser({ role: 'admin' }));
  await getLabel(page, 'Search students').fill('merchant');
  await pressButton(page, /Yusuf Merchant/);

  await pressButton(page, 'Collect ₹7,000');
  await pressButton(page, 'Issue receipt');
  await pressButton(page, 'Done');
  await page.getByRole('tab', { name: 'Payments' }).click();
  await pressButton(page, /^Void RC/);
  await getLabel(page, 'Reason').fill('Wrong student');
  await pressButton(page, 'Void payment');
  await page.getByRole('tab', { name: 'Enrolments' }).click();

  await expect(getLabel(page, 'Balance: ₹7,000')).toBeVisible();
});

test('a recalled student transfers to a later batch', async ({ server, openApp }) => {
  const [user, batch] = await Promise.all([server.createUser(), server.createBatch()]);
  await server.createBatch({ courseId: batch.courseId, startDate: await server.getDateAfter(200) });
  const { enrolment } = await server.createPaidBooking(user, batch);
  const page = await openApp(`/enrolments/${enrolment.id}`, user);

  await pressButton(page, 'Transfer');
  await page.getByRole('radio').click();
  await pressButton(page, 'Confirm transfer');

  await expect(getLabel(page, 'Balance: ₹500')).toBeVisible();
});

test('a student cancels, and the office pays the refund', async ({ server, openApp }) => {
  const user = await server.createUser({ fullName: 'Recalled Mate' });
  const { enrolment } = await server.createPaidBooking(
    user,
    await server.createBatch({ fee: 1_000_000 }),
  );
  const page = await openApp(`/enrolments/${enrolment.id}`, user);
  await pressButton(page, 'Cancel booking');
  await getLabel(page, 'Refund: ₹7,500').waitFor();
  await pressButton(page, 'Confirm cancellation');
  await getText(page, 'Cancelled').waitFor();

  const officePage = await openApp('/admin/refunds', await server.createUser({ role: 'admin' }));
  await pressButton(officePage, /Recalled Mate/);
  await pressButton(officePage, 'Refund by gateway');
  await getText(officePage, 'Refund paid').waitFor();

  await page.reload();
  await expect(getText(page, /^₹7,500 was refunded on /)).toBeVisible();
});

test('a student on the waitlist accepts an offer through Checkout', async ({ server, openApp }) => {
  const [holder, batch] = await Promise.all([
    server.createUser(),
    server.createBatch({ capacity: 1 }),
  ]);
  await server.createHold(holder, batch);
  const page = await openApp(`/courses/${batch.courseId}`, await server.createUser());
  await pressButton(page, 'Join waitlist');
  await getText(page, 'You are number 1 on the waitlist').waitFor();

  await server.advanceClock(15 * 60);
  await page.reload();
  await expect(getButton(page, /^Book /)).toBeDisabled();
  await pressButton(page, 'Accept offer');
  await payAtGateway(page, 'Pay ₹10,000');

  await expect(getText(page, 'Your seat is confirmed')).toBeVisible();
});
