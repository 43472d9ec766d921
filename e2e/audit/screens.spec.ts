import { expect, test } from '../support/fixtures';
import { findSeedIds, signInSeedUser } from '../support/seed';
import { ScreenInspector } from './inspection';
import { resolvePath, SCREENS } from './screens';
import { SMALL_VIEWPORT } from './viewports';

// Setting the option gives this file its own server, whose seed no other test has changed.
test.use({ serverArgs: [[], { scope: 'worker' }], viewport: SMALL_VIEWPORT });

// Runs in the browser. It opens a route without starting the app again.
function pushPath(path) {
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

for (const [role, screens] of Object.entries(SCREENS)) {
  test(`the ${role}'s routes have no faults`, async ({ server, openApp }) => {
    const ids = await findSeedIds(server);
    const page = await openApp('/about', await signInSeedUser(server, role));
    const inspector = new ScreenInspector(page);
    const readText = () => page.locator('body').innerText();
    await inspector.waitUntilLoaded();

    for (const screen of screens) {
      const previousText = await readText();
      await page.evaluate(pushPath, resolvePath(screen, ids));
      await expect.poll(readText, { intervals: [20], message: screen }).not.toBe(previousText);
      await inspector.checkScreen(screen);
    }
  });
}
