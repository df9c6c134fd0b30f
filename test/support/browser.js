import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { signInBrowser } from '../../dev/browser-session.js';
import { DESKTOP, PHONE } from '../../dev/chromium.js';
import { startTestServer } from './server.js';

export { DESKTOP, expect, PHONE };

// Refusals and lost connections are what many tests are about, and the browser reports each.
const NETWORK_NOISE = /Failed to load resource|WebSocket/;

/**
 * `server` serves the built app on a database of the test's own; `test.use({ startsAt, settings })` sets it up.
 * `device({ as, at, ...contextOptions })` opens it on another phone (or a DESKTOP), signed in `as` a member.
 * An error or warning in any page's console fails the test.
 */
export const test = base.extend({
  startsAt: [undefined, { option: true }],
  settings: [undefined, { option: true }],

  async server({ startsAt, settings }, provide) {
    const server = await startTestServer({ startsAt, settings, webRoot: resolve('dist') });
    await provide(server);
    await server.close();
  },

  async device({ browser, server }, provide) {
    const contexts = [];
    const complaints = [];
    await provide(async ({ as, at = '', ...options } = {}) => {
      const context = await browser.newContext({
        ...(!options.viewport && PHONE),
        baseURL: `${server.url}/app/`,
        timezoneId: 'Europe/Lisbon',
        locale: 'en-GB',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => complaints.push(error.error().stack));
      context.on('console', (entry) => {
        if (['error', 'warning'].includes(entry.type()) && !NETWORK_NOISE.test(entry.text()))
          complaints.push(entry.text());
      });
      const page = await context.newPage();
      if (as) await signInBrowser(server, page, as.email);
      await page.goto(`./${at}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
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
