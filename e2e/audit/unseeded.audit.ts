import { test } from '../support/fixtures';
import { MatrixInspector } from './matrix';
import { LONG_NAME, SCREENS } from './screens';

test.use({ serverArgs: [['--unseeded'], { scope: 'worker' }] });

for (const [role, screens] of Object.entries(SCREENS)) {
  test(`the ${role}'s routes without data`, async ({ server, openApp }) => {
    const user =
      role === 'visitor' ? undefined : await server.createUser({ role, fullName: LONG_NAME });
    const inspector = new MatrixInspector(await openApp('about:blank', user));

    for (const screen of screens.filter((path) => !path.includes(':'))) {
      await inspector.openScreen(screen);
      await inspector.checkAllAppearances(`empty ${role} ${screen}`);
    }
  });
}
