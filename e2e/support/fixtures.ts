import { expect, test as baseTest } from '@playwright/test';
import { TestServer } from './server';

export { expect };

export const test = baseTest.extend({
  /** Extra flags for the server, such as `--unseeded`. */
  serverArgs: [[], { scope: 'worker', option: true }],

  server: [
    async ({ serverArgs }, provide, { config, parallelIndex }) => {
      const server = await TestServer.start({
        port: config.webServer.port + 1 + parallelIndex,
        args: serverArgs,
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Opens the app at a path on a new phone, signed in as `user` if one is given. */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (path, user, contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const session =
        user && JSON.stringify({ token: user.token, userId: user.id, role: user.role });
      await context.addInitScript(seedLocalStorage, { apiUrl: server.url, session });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

// Runs in the browser before every page load, but writes only on the first.
function seedLocalStorage({ apiUrl, session }) {
  if (location.protocol === 'http:' && !localStorage.getItem('apiUrl')) {
    localStorage.setItem('apiUrl', apiUrl);
    if (session) {
      localStorage.setItem('session', session);
    }
  }
}
