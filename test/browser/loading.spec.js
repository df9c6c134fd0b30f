import { expect, field, press, test, text } from '../support/browser.js';
import { newOwner } from '../support/workspace.js';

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
