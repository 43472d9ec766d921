import { getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { findSeedIds, signInSeedUser } from '../support/seed';

async function saveScreenshot(page, name, expectedText) {
  await getText(page, expectedText).waitFor();
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

test("the README's screenshots", async ({ server, openApp }) => {
  const { courseId, openBatchId, openTestId } = await findSeedIds(server);
  await saveScreenshot(await openApp('/'), 'home', 'Upcoming batches');

  const page = await openApp(`/courses/${courseId}`, await signInSeedUser(server, 'student'));
  await saveScreenshot(page, 'course', 'Batches');

  await page.goto(`/checkout/${openBatchId}`);
  await pressButton(page, 'Use maximum');
  await saveScreenshot(page, 'checkout', '800 of 800');

  await page.goto(`/tests/${openTestId}`);
  await pressButton(page, 'Start');
  await page.getByRole('radio').nth(1).click();
  await pressButton(page, 'Next');
  await page.getByRole('radio').nth(2).click();
  await saveScreenshot(page, 'attempt', 'Saved');

  const adminPage = await openApp('/admin', await signInSeedUser(server, 'admin'), {
    colorScheme: 'dark',
  });
  await saveScreenshot(adminPage, 'admin-dark', /^Updated /);
});
