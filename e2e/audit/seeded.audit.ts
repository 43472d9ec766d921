import { test } from '../support/fixtures';
import { findSeedIds, signInSeedUser } from '../support/seed';
import { MatrixInspector } from './matrix';
import { SCREEN_STATES, SCREENS } from './screens';

// Setting the option gives this file its own servers, whose seed no other test has changed.
test.use({ serverArgs: [[], { scope: 'worker' }] });
test.describe.configure({ mode: 'parallel' });

for (const role of Object.keys(SCREENS)) {
  test(`the ${role}'s routes, online and offline`, async ({ server, openApp }) => {
    const ids = await findSeedIds(server);
    const page = await openApp('about:blank', await signInSeedUser(server, role));
    const inspector = new MatrixInspector(page);

    for (const screen of SCREENS[role]) {
      await inspector.openScreen(screen, ids);
      await inspector.checkAllAppearances(`${role} ${screen}`);
      await page.context().setOffline(true);
      await inspector.checkAllAppearances(`offline ${role} ${screen}`);
      await page.goto('about:blank');
      await page.context().setOffline(false);
    }
  });

  test(`the ${role}'s tabs, sheets and dialogs`, async ({ server, openApp }) => {
    const ids = await findSeedIds(server);
    const inspector = new MatrixInspector(
      await openApp('about:blank', await signInSeedUser(server, role)),
    );

    for (const screen of SCREEN_STATES[role]) {
      await inspector.openScreen(screen, ids);
      await inspector.checkAllAppearances(`state ${role} ${screen}`);
    }
  });
}
