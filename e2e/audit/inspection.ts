import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '../support/fixtures';

const FAILURE_TITLES =
  /^(This did not load|Could not refresh|There is nothing at this link|For institute staff|Your account|Something went wrong)$/;

// Runs in the browser. Content inside a horizontal scroller is meant to pass the edge.
function listOverflowingTexts() {
  const isInScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], input, select, [role="button"]')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      const parentWidth = element.parentElement.getBoundingClientRect().width;
      const isOverflowing = left < -1 || right > innerWidth + 1 || width > parentWidth + 1;
      return isOverflowing && !isInScroller(element);
    })
    .map((element) => `overflow: ${element.textContent}`);
}

/** Watches one page, and reports the faults of its screens as soft failures. */
export class ScreenInspector {
  pendingRequests = new Set();
  consoleProblems = [];

  constructor(page) {
    this.page = page;
    page.on('request', (request) => {
      if (request.url().startsWith('http')) {
        this.pendingRequests.add(request);
      }
    });
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
    page.on('console', (message) => {
      // Chromium logs every refused request, and a 422 is a rule's answer for the user.
      if (['error', 'warning'].includes(message.type()) && !/status of 422/.test(message.text())) {
        this.consoleProblems.push(`console: ${message.text()}`);
      }
    });
  }

  async waitUntilLoaded() {
    const { page } = this;
    const isLoaded = async () => {
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
      );
      return (
        this.pendingRequests.size === 0 &&
        (await page.locator('[role="heading"]:visible').count()) > 0 &&
        (await page.locator('[aria-label^="Loading"]:visible').count()) === 0
      );
    };
    await expect.poll(isLoaded, { intervals: [20], message: page.url() }).toBe(true);
  }

  /** Runs all of axe-core's rules unless `ruleIds` names some. */
  async listViolations(ruleIds) {
    // Legacy mode analyses the page in place, without opening a second one.
    const builder = new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'], iframes: false, runOnly: ruleIds });
    const { violations } = await builder.analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  }

  async checkScreen(name, ruleIds) {
    await this.waitUntilLoaded();
    const faults = [
      ...(await this.listViolations(ruleIds)),
      ...(await this.page.getByText(FAILURE_TITLES).filter({ visible: true }).allTextContents()),
      ...(await this.page.evaluate(listOverflowingTexts)),
      ...this.consoleProblems.splice(0),
    ];
    expect.soft(faults, name).toEqual([]);
  }
}
