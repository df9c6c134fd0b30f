import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createItemSnapshot } from '#domain/records/shopping-items.js';
import { ascending } from '#domain/rules/order.js';
import { isOnItsWay } from '#domain/rules/supplies/levels.js';
import { createAccount } from '@/services/account';
import { selectRecordsBy } from '@/store/selectors/records';
import { IS_FULL_RUN } from '../support/full-run';
import { waitUntil } from '../support/wait-until';
import { createPhone } from './support/phone';
import { codeFor, newStay } from './support/server';

const RUN_COUNT = IS_FULL_RUN ? 8 : 3;

// Sponges never run low, so a simple model gives their count. Bleach does, and brings suggestions into play.
const SHELVES = [
  { name: 'Sponges', quantity: 10, minimum: 0 },
  { name: 'Bleach', quantity: 5, minimum: 5 },
];

/** The app's own store, outbox and replay, on a line that can lose an answer or deliver a request twice. */
async function openDevice(email) {
  const phone = createPhone();
  const mishaps = [];
  async function httpAdapter(config) {
    const answer = await phone.httpAdapter(config);
    const mishap = config.url.includes('-items') && mishaps.shift();
    if (mishap === 'lose') throw new Error('Lost');
    return mishap === 'repeat' ? phone.httpAdapter(config) : answer;
  }
  const account = createAccount({ ...phone, httpAdapter });
  await account.start();
  await account.askForCode(email);
  await account.signIn(email, await codeFor(email));
  const { store, writes, pull } = account.getState().workspace;
  const entries = () => store.getState().outbox.entries;
  return {
    ...{ account, phone, mishaps, writes, pull, entries },
    view: (type, id) => [...selectRecordsBy(store.getState(), type, 'apartmentId', id)].sort(ascending('id')),
    async catchUp() {
      await waitUntil(() => {
        phone.setOnline(true);
        // Nothing is refused here, so this only cuts short the wait after a lost answer.
        writes.release();
        return entries().every(({ refusal }) => refusal);
      });
      await pull();
    },
  };
}

const total = (items) => items.reduce((sum, { quantity }) => sum + quantity, 0);
const stockedIn = (items) => items.filter(({ stocked, name }) => stocked && name === 'Sponges');

async function play(device, { move, name, n }, apartmentId, model) {
  const { writes } = device;
  const stock = device.view('stockItems', apartmentId).find((each) => each.name === name);
  const items = device.view('shoppingItems', apartmentId).filter((each) => each.name === name);
  const [open, bought] = [items.find(({ done }) => !done), items.find(isOnItsWay)];
  const change = (item, values) =>
    item &&
    writes.edit('shoppingItems', item.id, { ...values, seen: createItemSnapshot(item, randomUUID()) });
  await {
    count() {
      writes.edit('stockItems', stock.id, { quantity: n, seenDelivered: stock.delivered });
      const { changedAt } = device.entries().at(-1);
      if (name === 'Sponges') model.counts.push({ changedAt, quantity: n, seen: total(stockedIn(items)) });
      return waitUntil(() => Date.now() > Date.parse(changedAt));
    },
    add: () => writes.create('shoppingItems', { apartmentId, name, quantity: n }),
    addFuses() {
      model.fuses += n;
      writes.create('shoppingItems', { apartmentId, name: 'Fuses', quantity: n });
    },
    tick: () => change(open, { done: true }),
    buyPart: () =>
      open &&
      writes.act('shoppingItems', open.id, 'buy-part', {
        quantity: 1,
        partId: randomUUID(),
        seen: createItemSnapshot(open, randomUUID()),
      }),
    putInStock: () => change(bought, { stocked: true }),
    lose: () => device.mishaps.push('lose'),
    repeat: () => device.mishaps.push('repeat'),
    leave: () => device.phone.setOnline(false),
    catchUp: device.catchUp,
  }[move]();
}

const MOVES = [
  'count',
  'add',
  'add',
  'addFuses',
  'tick',
  'tick',
  'buyPart',
  'putInStock',
  'putInStock',
  'lose',
  'repeat',
  'leave',
  'catchUp',
];

const devices = [];
afterAll(() => Promise.all(devices.map(({ account }) => account.stop())));

test('devices with random edits, lost answers and repeats agree, and stock each purchase once', async () => {
  const { email, asOwner } = await newStay();
  while (devices.length < 3) devices.push(await openDevice(email));
  const step = fc.record({
    who: fc.nat(2),
    move: fc.constantFrom(...MOVES),
    name: fc.constantFrom('Sponges', 'Sponges', 'Bleach'),
    n: fc.integer({ min: 1, max: 9 }),
  });
  let deliveries = 0;

  const property = fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), async (steps) => {
    const { id: apartmentId } = await asOwner('POST', '/apartments', { name: 'Tile House' });
    for (const shelf of SHELVES) await asOwner('POST', '/stock-items', { ...shelf, apartmentId });
    await Promise.all(devices.map(({ pull }) => pull()));
    const model = { counts: [{ changedAt: '', quantity: SHELVES[0].quantity, seen: 0 }], fuses: 0 };
    for (const each of steps) await play(devices[each.who], each, apartmentId, model);
    await Promise.all(devices.map(({ catchUp }) => catchUp()));
    await Promise.all(devices.map(({ pull }) => pull()));

    const { changes } = await asOwner('GET', '/sync');
    const stored = (type) =>
      changes[type].filter((each) => each.apartmentId === apartmentId).sort(ascending('id'));
    for (const { entries, view } of devices) {
      expect(entries()).toEqual([]);
      for (const type of ['stockItems', 'shoppingItems'])
        expect(view(type, apartmentId)).toEqual(stored(type));
    }
    const stocked = stockedIn(stored('shoppingItems'));
    const last = model.counts.sort(ascending('changedAt')).at(-1);
    expect(stored('stockItems').find(({ name }) => name === 'Sponges')).toMatchObject({
      delivered: total(stocked),
      quantity: last.quantity + total(stocked) - last.seen,
    });
    expect(total(stored('shoppingItems').filter(({ name }) => name === 'Fuses'))).toBe(model.fuses);
    deliveries += stocked.length;
  });
  await fc.assert(property, { seed: 5, numRuns: RUN_COUNT, endOnFailure: true });
  expect(deliveries).toBeGreaterThan((RUN_COUNT * 2) / 3);
}, 120_000);
