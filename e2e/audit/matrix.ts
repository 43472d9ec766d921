import { ScreenInspector } from './inspection';
import { resolvePath } from './screens';
import { LARGE_VIEWPORT, SMALL_VIEWPORT } from './viewports';

const SCREENSHOT_DIRECTORY = 'test-results/screens';

/** Checks and photographs each screen at two widths, in light and dark. */
export class MatrixInspector extends ScreenInspector {
  async checkAllAppearances(name) {
    const { page } = this;
    const fileName = `${name.replace(/\W+/g, '-')}.png`;
    await this.checkScreen(name);
    for (const viewport of [SMALL_VIEWPORT, LARGE_VIEWPORT]) {
      await page.setViewportSize(viewport);
      // The preview misses a theme change that arrives while a screen renders for its new size.
      await this.waitUntilLoaded();
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        const appearance = `${colorScheme}-${viewport.width}`;
        await this.checkScreen(`${name} (${appearance})`, ['color-contrast']);
        await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${appearance}/${fileName}` });
      }
    }
    await page.setViewportSize(SMALL_VIEWPORT);
  }

  /** Starts the app at `screen`, which is written as in screens.ts. */
  async openScreen(screen, ids) {
    const { page } = this;
    const [path, ...controlNames] = screen.split(' > ');
    await page.goto(resolvePath(path, ids));
    await this.waitUntilLoaded();
    for (const name of controlNames) {
      await page.getByRole('tab', { name }).or(page.getByRole('button', { name })).first().click();
      await this.waitUntilLoaded();
    }
  }
}
