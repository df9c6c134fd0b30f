import { expect, field, press, test, text } from '../support/browser.js';
import { newOwner, newStay } from '../support/workspace.js';

const DEFERRED_BUNDLE = /deferred-screens.*\.js$/;

const selectTab = (page, name) => page.getByRole('tab', { name }).click();

test('a screen that was never visited opens offline', async ({ server, device }) => {
  const page = await device({ as: await newOwner(server), at: 'metadata.json' });
  const [response] = await Promise.all([page.waitForResponse(DEFERRED_BUNDLE), page.goto('./calendar')]);
  await response.finished();
  await page.context().setOffline(true);

  await selectTab(page, 'Shopping');
  await expect(field(page, 'Add an item')).toBeVisible();
});

test('the calendar needs no other bundle, and a failed download can be retried', async ({
  server,
  device,
}) => {
  const page = await device({ as: await newOwner(server), at: 'metadata.json' });
  await page.route(DEFERRED_BUNDLE, (route) => route.abort());
  await page.goto('./calendar');
  await expect(text(page, 'Your calendar starts with an apartment')).toBeVisible();
  await selectTab(page, 'Shopping');
  await expect(text(page, 'This screen didn’t load')).toBeVisible();

  await page.unroute(DEFERRED_BUNDLE);
  await press(page, 'Try again');
  await expect(field(page, 'Add an item')).toBeVisible();
});

test('“Back to the start” leaves a screen that crashes on every render', async ({ server, device }) => {
  const { owner, booking } = await newStay(server, { channels: [], price: 100, currency: 'EUR' });
  const page = await device({ as: owner, at: 'metadata.json' });
  // The booking screen formats its price with Intl.NumberFormat, and the calendar does not.
  const crashScript = await page.addInitScript('Intl.NumberFormat = undefined; console.error = () => {};');
  await page.goto(`./bookings/${booking.id}`);
  await crashScript.dispose();

  await press(page, 'Back to the start');
  await expect(page.getByRole('heading', { name: 'Calendar' })).toBeVisible();
});
