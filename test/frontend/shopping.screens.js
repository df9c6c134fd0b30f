import { screen, waitFor } from '@testing-library/react-native';
import { waitUntil } from '../support/wait-until';
import { findByContent, launchAs, launchAt, press, see, type } from './support/app';
import { newStay } from './support/server';

async function openShopping() {
  const stay = await newStay();
  const phone = await launchAs(stay.email);
  await press(/^Shopping/, 'tab');
  const stored = async (name) => (await stay.asOwner('GET', '/sync')).changes[name];
  return { ...stay, phone, stored };
}

test('items are added, totalled, shared, bought in part and bought again', async () => {
  const { phone, asOwner, apartment, stored } = await openShopping();
  await see('Nothing to buy');
  await type('Add an item', '-2 sponges');
  await press('Add');
  await see('Enter a whole number from 1 to 9999.');
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('-2 sponges');

  await type('Add an item', '6 esponjas\n<b>Fuses</b>');
  await press('Add');
  await asOwner('POST', '/shopping-items', { name: 'sponge', quantity: 2, apartmentId: apartment.id });
  await see('Harbour Loft 2 · Team 6');

  await press('Share');
  await press(/^PDF/);
  expect(phone.sharePdf.mock.calls[0][0].html).toContain('&lt;b&gt;Fuses&lt;/b&gt;');
  await press('Share');
  await press(/^Send as text/);
  expect(phone.shareText.mock.calls[0][0]).toContain(
    'Kitchen\n☐ Sponges: 8 (Harbour Loft 2 · For the team 6)',
  );

  await press(/^Sponges/);
  await press(/^For the team/);
  await type('How many you bought', '4');
  await press('Buy');
  await see('Harbour Loft 2 · Team 2');

  await press('<b>Fuses</b>', 'checkbox');
  await press('Buy again');
  await press('Buy again: <b>Fuses</b>');
  await waitUntil(async () => (await stored('shoppingItems')).length === 5);
});

test('stock starts from the kit, is counted, runs low, and takes its purchase', async () => {
  const { phone, stored } = await openShopping();
  await press('Low stock');
  await press(/^Harbour Loft/);
  await press('Add a stock item');
  await type('Name', 'Aprons');
  await type('Quantity', '2');
  await press('Save');
  await press('Fewer: Aprons');
  expect(phone.hapticTick).toHaveBeenCalledTimes(1);

  await press('Count Aprons: 1');
  await see('2 → 1');
  await type('How many are there?', '0.5');
  await press('Save count');
  await see('Enter a whole number from 0 to 9999.');
  await type('How many are there?', '0');
  await press('Save count');
  await see('Low · on the list · min 1');

  await press('Add from a kit or another apartment');
  await press(/^Standard kit/);
  await press('Back');
  await see('None left · on the list');
  await press('Back');
  await press('Aprons', 'checkbox');
  await press('Put in stock: Aprons');
  await waitUntil(async () => (await stored('shoppingItems'))[0]?.stocked);
  const stock = await stored('stockItems');
  expect([stock.length, stock.find(({ name }) => name === 'Aprons').quantity]).toEqual([16, 2]);
});

test('one tick buys for the apartments of this run, and each gets its own share', async () => {
  const { email, asOwner, apartment } = await newStay();
  const addEmptyStock = (fields) =>
    asOwner('POST', '/stock-items', {
      apartmentId: apartment.id,
      name: 'Sponges',
      quantity: 0,
      minimum: 2,
      ...fields,
    });
  const formatItem = ({ stocked, done, quantity, name }) =>
    `${(stocked && 'stocked') || (done && 'bought') || 'open'} ${quantity} ${name}`;
  const getList = async () => (await asOwner('GET', '/sync')).changes.shoppingItems.map(formatItem).sort();
  await addEmptyStock();
  await addEmptyStock({ name: 'Bleach' });
  for (const [name, minimum] of Object.entries({ 'Tile House': 3, 'River View': 5 })) {
    const { id } = await asOwner('POST', '/apartments', { name, timeZone: apartment.timeZone });
    await addEmptyStock({ apartmentId: id, minimum });
  }

  await launchAt(email, 'shopping');
  await press('This run');
  for (const name of ['Harbour Loft', 'Tile House']) await press(name, 'checkbox');
  await press('Done');
  await findByContent('button', /^Sponges.*Harbour Loft 4 · Tile House 6.*10/);
  for (const name of ['Sponges', 'Bleach']) await press(name, 'checkbox');
  await press('By apartment');
  await press('Put all in stock');
  await waitFor(async () =>
    expect(await getList()).toEqual([
      'bought 6 Sponges',
      'open 10 Sponges',
      'stocked 4 Bleach',
      'stocked 4 Sponges',
    ]),
  );
  await press(/^Low stock/);
  await press(/^Harbour Loft/);
  await screen.findByRole('button', { name: 'Count Sponges: 4' });
});
