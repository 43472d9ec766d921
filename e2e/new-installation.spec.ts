import { getLabel, getText, payAtGateway, pickDate, pressButton, signUp } from './support/actions';
import { expect, test } from './support/fixtures';

test.use({ serverArgs: [['--unseeded'], { scope: 'worker' }] });

test('an admin takes an empty installation to its first booking', async ({ server, openApp }) => {
  const adminPage = await openApp('/', await server.createUser({ role: 'admin' }));
  await adminPage.getByRole('tab', { name: 'Admin' }).click();

  await pressButton(adminPage, /^Add a course/);
  await getLabel(adminPage, 'Code').fill('aff');
  await getLabel(adminPage, 'Name').fill('Advanced Fire Fighting');
  await getLabel(adminPage, 'Duration in days').fill('5');
  await pressButton(adminPage, 'Save course');

  await pressButton(adminPage, /^Add a batch/);
  await getLabel(adminPage, 'Course').selectOption('AFF · Advanced Fire Fighting');
  await pickDate(adminPage, 'Start date', await server.getDateAfter(30));
  await pickDate(adminPage, 'End date', await server.getDateAfter(34));
  await getLabel(adminPage, 'Fee').fill('10,000');
  await getLabel(adminPage, 'Minimum payment').fill('3000');
  await getLabel(adminPage, 'Seats').fill('24');
  await pressButton(adminPage, 'Save batch');
  await getText(adminPage, /^Batch of .* saved$/).waitFor();

  const page = await openApp('/');
  await pressButton(page, /Advanced Fire Fighting/);
  await pressButton(page, /^Book /);
  await signUp(page, server, { email: 'first-student@example.com' });
  await payAtGateway(page, 'Pay ₹10,000');

  await expect(getText(page, /^RC\/\d\d-\d\d\/000001$/)).toBeVisible();
});
