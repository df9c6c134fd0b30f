import { isDeepStrictEqual } from 'node:util';

const STORAGE_TYPES = 'cookies,local_storage,indexeddb,cache_storage';

/** Removes all that a test left in `context`, but keeps its HTTP cache and its first page. */
async function resetContext(context, origin) {
  const [page = await context.newPage(), ...otherPages] = context.pages();
  await context.removeAllListeners();
  await Promise.all(otherPages.map((otherPage) => otherPage.close()));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  await context.clearPermissions();
  // A document of the same origin stops the app and keeps the renderer process.
  await page.goto(`${origin}/app/metadata.json`);
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: STORAGE_TYPES });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/** Opens a page without the browser's toolbar, whose animations cost more CPU than the page's own frames. */
async function openFullscreenPage(context) {
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const { windowId } = await session.send('Browser.getWindowForTarget');
  await session.send('Browser.setWindowBounds', { windowId, bounds: { windowState: 'fullscreen' } });
  await session.detach();
  return page;
}

/**
 * Reuses pages between tests. A new browser context starts a process and compiles the app again, which takes
 * longer than most tests do.
 */
export function createPagePool(browser) {
  const idleEntries = [];

  return {
    /** Returns `{ page, release }`. The page has a context of its own with `options`, and no stored data. */
    async acquire({ timezoneId, reducedMotion, permissions, ...options }) {
      const index = idleEntries.findIndex((entry) => isDeepStrictEqual(entry.options, options));
      const context =
        index >= 0 ? idleEntries.splice(index, 1)[0].context : await browser.newContext(options);
      const page = context.pages()[0] ?? (await openFullscreenPage(context));
      // As context options, each value of these would need a context of its own.
      await page.emulateMedia({ reducedMotion });
      if (permissions) await context.grantPermissions(permissions);
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setTimezoneOverride', { timezoneId });

      async function release() {
        if (!page.isClosed()) await session.detach();
        await resetContext(context, new URL(options.baseURL).origin);
        idleEntries.unshift({ context, options });
      }
      return { page, release };
    },
  };
}
