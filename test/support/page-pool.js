import { isDeepStrictEqual } from 'node:util';

/** Removes all that a test left in `page`, but keeps the HTTP cache. */
async function resetPage(page, origin) {
  const context = page.context();
  await context.removeAllListeners();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await Promise.all(context.pages().map((other) => other !== page && other.close()));
  await context.setOffline(false);
  // A document of the same origin stops the app and keeps the renderer process.
  await page.goto(`${origin}/app/metadata.json`);
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/**
 * Reuses pages between tests. A new browser context starts a process and compiles the app again, which takes
 * longer than most tests do.
 */
export function createPagePool(browser) {
  const idleEntries = [];

  return {
    /** Returns `{ page, release }`. The page has a context of its own with `options`, and no stored data. */
    async acquire(options) {
      const index = idleEntries.findIndex((entry) => isDeepStrictEqual(entry.options, options));
      const page =
        index >= 0
          ? idleEntries.splice(index, 1)[0].page
          : await (await browser.newContext(options)).newPage();
      async function release() {
        await resetPage(page, new URL(options.baseURL).origin);
        idleEntries.unshift({ page, options });
      }
      return { page, release };
    },
  };
}
