import { DESKTOP, expect, field, press, test, text } from '../support/browser.js';
import { newShop } from '../support/supplies.js';

const FIVE = ['Bleach', 'Candles', 'Milk', 'Napkins', 'Shampoo'];
const API = /\/(auth|sync|stock-items|shopping-items)\b/;

const box = (page, name) => page.getByRole('checkbox', { name, exact: true });
const shelf = (page, name) => page.getByRole('group', { name });
const figure = (page, count) => page.getByRole('button', { name: `Count Sponges: ${count}`, exact: true });

async function addItem(page, words) {
  await field(page, 'Add an item').fill(words);
  await page.keyboard.press('Enter');
}

async function openStock(page) {
  await press(page, /^Low stock/);
  await press(page, /^Harbour Loft/);
}

test('acceptance check 6: two taps on − flag the item and list it once', async ({ server, device }) => {
  const { owner, apartmentId, shelve, list } = await newShop(server);
  await shelve({ quantity: 3, minimum: 2 });
  const page = await device({ as: owner, at: `stock/${apartmentId}` });
  await press(page, 'Fewer: Sponges');
  await press(page, 'Fewer: Sponges');
  await expect(figure(page, 1)).toBeVisible();
  await expect(shelf(page, 'Sponges')).toContainText('Low · on the list');
  await expect.poll(list).toEqual(['open 3 Sponges']);

  await press(page, 'Fewer: Sponges');
  await expect(page.getByRole('button', { name: 'Fewer: Sponges' })).toBeDisabled();
  await expect.poll(list).toEqual(['open 4 Sponges']);
  await press(page, 'Back');
  await page.getByRole('tab', { name: /^Shopping/ }).click();
  await expect(box(page, 'Sponges')).toHaveCount(1);
});

test('a row that runs low stays under the finger', async ({ server, device }) => {
  const { owner, apartmentId, shelve } = await newShop(server);
  for (const name of ['Bleach', 'Sponges']) await shelve({ name, quantity: 2 });
  const page = await device({ as: owner, at: `stock/${apartmentId}` });
  await figure(page, 2).hover();
  const place = await figure(page, 2).boundingBox();
  await press(page, 'Fewer: Sponges');
  await expect(shelf(page, 'Sponges')).toContainText('Low');
  expect(await figure(page, 1).boundingBox()).toEqual(place);
});

test('adds, ticks and counts made offline survive a restart, and both devices agree', async ({
  server,
  device,
}) => {
  const { owner, shelve, add, list, newProvider } = await newShop(server);
  await shelve({ quantity: 10 });
  for (const name of FIVE.slice(0, 4)) await add({ name });
  const page = await device({ as: await newProvider(), at: 'shopping' });
  const other = await device({ as: owner, at: 'shopping' });
  await expect(box(page, 'Milk')).toBeVisible();

  await page.context().setOffline(true);
  await addItem(page, '2 rolls bin bags');
  await addItem(page, '7up');
  await expect(field(page, 'Add an item')).toBeFocused();
  for (const name of ['Bleach', 'Milk', 'Bin bags']) await box(page, name).click();
  await openStock(page);
  await press(page, 'Fewer: Sponges');
  await expect(text(page, 'Offline · 6 changes waiting for connection').last()).toBeVisible();

  // A phone has the app itself on board. A browser has to fetch it, so only the API stays out of reach.
  await page.route(API, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(figure(page, 9)).toBeVisible();
  await press(page, 'Back');
  await page.getByRole('tab', { name: /^Shopping/ }).click();
  await expect(text(page, '3 to buy · 3 bought')).toBeVisible();
  expect(await list()).toHaveLength(4);

  await page.context().setOffline(true);
  await page.unroute(API);
  await page.context().setOffline(false);
  await expect
    .poll(list)
    .toEqual([
      'bought 1 Bleach',
      'bought 1 Milk',
      'bought 2 bin bags',
      'open 1 7up',
      'open 1 Candles',
      'open 1 Napkins',
    ]);
  for (const each of [page, other]) {
    await expect(text(each, '3 to buy · 3 bought')).toBeVisible();
    await openStock(each);
    await expect(figure(each, 9)).toBeVisible();
  }
});

test('with answers two seconds late, quick ticks and taps all count and nothing jumps back', async ({
  server,
  device,
}) => {
  test.slow();
  const { owner, apartmentId, shelve, add, list, countOf } = await newShop(server);
  const stock = await shelve({ quantity: 10 });
  for (const name of FIVE) await add({ name });

  /** Does `work` on a slow line. Gives each value that `pattern` found on the page, until all five are answered. */
  async function watch(page, pattern, work) {
    let answered = 0;
    await expect.poll(() => page.locator('body').innerHTML()).toMatch(pattern);
    await page.route(API, async (route) => {
      const response = await route.fetch();
      await new Promise((resolve) => setTimeout(resolve, 2000));
      await route.fulfill({ response });
      if (route.request().method() === 'PATCH') answered += 1;
    });
    const drawn = await page.evaluateHandle((wanted) => {
      const values = [];
      const note = () => {
        const value = Number(document.body.innerHTML.match(wanted)?.[1]);
        if (value !== values.at(-1)) values.push(value);
      };
      new MutationObserver(note).observe(document.body, {
        subtree: true,
        childList: true,
        characterData: true,
      });
      note();
      return values;
    }, pattern);
    for (const [index, name] of FIVE.entries()) {
      await work(name);
      // Otherwise a busy machine renders two taps together.
      await expect.poll(() => drawn.evaluate((values) => values.length)).toBeGreaterThan(index + 1);
    }
    await expect.poll(() => answered, { timeout: 30_000 }).toBe(5);
    await page.unrouteAll({ behavior: 'wait' });
    return drawn.jsonValue();
  }

  const shopper = await device({ as: owner, at: 'shopping' });
  const counter = await device({ as: owner, at: `stock/${apartmentId}` });
  const [toBuy, counts] = await Promise.all([
    watch(shopper, /(\d+) to buy/, (name) => box(shopper, name).click()),
    watch(counter, /Count Sponges: (\d+)/, () => press(counter, 'Fewer: Sponges')),
  ]);
  expect(toBuy).toEqual([5, 4, 3, 2, 1, 0]);
  expect(counts).toEqual([10, 9, 8, 7, 6, 5]);
  expect([await list(), await countOf(stock)]).toEqual([FIVE.map((name) => `bought 1 ${name}`), 5]);
});

test('a provider’s ticks reach the owner, and the owner’s the provider', async ({ server, device }) => {
  const { owner, add, newProvider } = await newShop(server);
  for (const name of ['Bleach', 'Milk']) await add({ name });
  const phone = await device({ as: await newProvider(), at: 'shopping' });
  const desk = await device({ as: owner, at: 'shopping', ...DESKTOP });
  await box(phone, 'Bleach').click();
  await expect(box(desk, 'Bleach')).toBeChecked();
  await expect(text(desk, /^Inês · \d\d:\d\d/)).toBeVisible();
  await box(desk, 'Milk').click();
  await expect(box(phone, 'Milk')).toBeChecked();
  await press(desk, 'Undo');
  await expect(box(phone, 'Milk')).not.toBeChecked();
});
