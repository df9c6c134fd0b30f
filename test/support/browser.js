import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { signInBrowser } from '../../dev/browser-session.js';
import { DESKTOP, PHONE } from '../../dev/chromium.js';
import { createPagePool } from './page-pool.js';
import { startTestServer } from './server.js';

export { DESKTOP, expect };

// Refusals and lost connections are what many tests are about, and the browser reports each.
const NETWORK_NOISE = /Failed to load resource|WebSocket/;

export const WEB_ROOT = resolve(process.env.WEB_DIR ?? '.expo/test-build');

/** The test build is not precompressed, and compressing it would delay each new page. */
function disableBundleCompression(app) {
  app.addHook('onRequest', async (request) => {
    if (request.url.startsWith('/app/')) request.headers['x-no-compression'] = 'true';
  });
}

/**
 * `server` serves the built app from an empty database; `test.use({ startsAt })` sets its clock.
 * `device({ as, at, ...contextOptions })` opens it on another phone (or a DESKTOP), signed in `as` a member.
 * An error or warning in any page's console fails the test.
 */
export const test = base.extend({
  startsAt: [undefined, { option: true }],

  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer({ webRoot: WEB_ROOT, extend: disableBundleCompression });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  pagePool: [({ browser }, provide) => provide(createPagePool(browser)), { scope: 'worker' }],

  async server({ workerServer, startsAt }, provide) {
    await workerServer.reset({ startsAt });
    await provide(workerServer);
  },

  async device({ pagePool, server }, provide) {
    const releases = [];
    const consoleErrors = [];
    await provide(async ({ as, at = '', ...options } = {}) => {
      const { page, release } = await pagePool.acquire({
        ...(!options.viewport && PHONE),
        baseURL: `${server.url}/app/`,
        timezoneId: 'Europe/Lisbon',
        locale: 'en-GB',
        reducedMotion: 'reduce',
        ...options,
      });
      releases.push(release);
      page.context().on('weberror', (error) => consoleErrors.push(error.error().stack));
      page.context().on('console', (entry) => {
        if (['error', 'warning'].includes(entry.type()) && !NETWORK_NOISE.test(entry.text()))
          consoleErrors.push(entry.text());
      });
      if (as) await signInBrowser(server, page, as.email);
      await page.goto(`./${at}`);
      return page;
    });
    await Promise.all(releases.map((release) => release()));
    expect(consoleErrors).toEqual([]);
  },
});

// Screens further down the stack stay in the page, hidden.
const shown = (locator) => locator.filter({ visible: true });

export const field = (page, label) => shown(page.getByLabel(label, { exact: true }));

export const text = (page, words) => shown(page.getByText(words));

export const press = (page, name) =>
  page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();

export const bubble = (page, words) => page.getByRole('article').filter({ hasText: words });

/** Opens a sheet by its button, and picks one of its choices. */
export async function choose(page, button, choice) {
  await press(page, button);
  await page.getByRole('dialog').getByText(choice, { exact: true }).first().click();
}
