import { chooseCsvFile, chooseFile, getLabel, getText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance check 11: a batch notification reaches a follower and opens Course detail', async ({
  server,
  openApp,
}) => {
  const { courseId } = await server.createBatch({
    course: { description: 'Rescue from a ballast tank.' },
  });
  const page = await openApp(`/courses/${courseId}`, await server.createUser());
  const [registration] = await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/me/push-token')),
    pressButton(page, 'Follow'),
  ]);
  const { token } = registration.request().postDataJSON();

  const adminPage = await openApp(
    '/admin/broadcasts/new',
    await server.createUser({ role: 'admin' }),
  );
  await adminPage.getByRole('radio', { name: 'A course’s followers' }).click();
  await getLabel(adminPage, 'Course').selectOption(courseId);
  await getLabel(adminPage, 'Topic').selectOption('batch');
  await getLabel(adminPage, 'Title').fill('New dates are open');
  await getLabel(adminPage, 'Message').fill('Book before they fill.');
  await pressButton(adminPage, 'Preview');
  await pressButton(adminPage, 'Send to 1 person');

  await expect
    .poll(() => server.listMessages(token))
    .toMatchObject([{ title: 'New dates are open' }]);
  const [{ link }] = await server.listMessages(token);
  await page.evaluate((tappedLink) => localStorage.setItem('push-tap', tappedLink), link);
  await page.goto('/');
  await expect(getText(page, 'Rescue from a ballast tank.')).toBeVisible();
});

test('a published post shows its image, and its scripts stay inert text', async ({
  server,
  openApp,
}) => {
  const adminPage = await openApp('/admin/posts/new', await server.createUser({ role: 'admin' }));
  await getLabel(adminPage, 'Title').fill('Pool reopens');
  await getLabel(adminPage, 'Summary').fill('Drills resume on Monday.');
  await getLabel(adminPage, 'Text').fill(
    '<script>alert(1)</script>\n\n[Timetable](javascript:alert(1))',
  );
  await chooseFile(adminPage, 'Choose image', 'assets/icon.png');
  await pressButton(adminPage, 'Save post');
  await getText(adminPage, 'Post saved').waitFor();

  const page = await openApp('/news');
  await pressButton(page, /Pool reopens/);

  await expect(getText(page, '<script>alert(1)</script>')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
  await expect(page.getByAltText('Pool reopens')).not.toHaveJSProperty('naturalWidth', 0);
});

test('an admin imports batches from a CSV file', async ({ server, openApp }) => {
  const { courseId, courseCode } = await server.createBatch();
  const page = await openApp('/admin/import', await server.createUser({ role: 'admin' }));
  await page.getByRole('tab', { name: 'Batches' }).click();
  await chooseCsvFile(page, 'Choose a file', [
    'Course code;Start date;End date;Fee;Seats',
    `${courseCode};05/03/2090;9-Mar-90;₹1,25,000;12`,
  ]);
  await expect(getText(page, /^5 Mar 2090 to 9 Mar 2090/)).toBeVisible();

  await pressButton(page, 'Import 1 row');
  await getText(page, 'New batch').waitFor();

  await page.goto(`/courses/${courseId}`);
  await expect(getText(page, '₹1,25,000')).toBeVisible();
});
