import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '#domain/rules/stays.js';
import { connectChannels } from '../../dev/accounts.js';
import { IS_FULL_RUN } from '../support/full-run.js';
import { addTemplate, bodiesOf, HOUR, passTimeOf } from '../support/scheduling.js';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, addBooking, newOwner } from '../support/workspace.js';

const RUN_COUNT = IS_FULL_RUN ? 10 : 3;

const server = await getSharedServer({ startsAt: '2027-03-20T08:30:00Z' });

// Zones without clock changes, so that this test can work out each time by itself.
const UTC_OFFSETS = { 'Asia/Tokyo': '+09:00', 'America/Bogota': '-05:00', 'Africa/Abidjan': '+00:00' };

/** When a template is due for a booking, or NaN if it is not meant for it. */
function dueAt({ apartments }, template, booking) {
  const { trigger, offsetHours, active, apartmentIds } = template;
  if (!active || booking.status === 'cancelled') return NaN;
  if (apartmentIds.length > 0 && !apartmentIds.includes(booking.apartmentId)) return NaN;
  const zone = UTC_OFFSETS[apartments.find(({ id }) => id === booking.apartmentId).timeZone];
  const anchors = {
    confirmed: booking.bookedAt >= template.createdAt && booking.bookedAt,
    checkin: `${booking.checkIn}T15:00${zone}`,
    checkout: `${booking.checkOut}T11:00${zone}`,
  };
  return Date.parse(anchors[trigger.split('_')[1]]) + offsetHours * HOUR;
}

const pairsOf = (world) =>
  world.templates.flatMap((template) =>
    world.bookings.map((booking) => ({
      body: `${template.name} for ${booking.guestName}`,
      due: dueAt(world, template, booking),
    })),
  );

async function check(world) {
  await server.settle();
  const sent = bodiesOf(world.sms);
  assert.equal(new Set(sent).size, sent.length, 'a template went twice');
  for (const body of sent.slice(world.checked)) {
    const { due } = pairsOf(world).find((pair) => pair.body === body);
    assert.ok(due <= server.clock.now(), `${body} went early, or for a stay that it is not meant for`);
  }
  world.checked = sent.length;
}

async function edit(world, type, index, fields) {
  const at = index % world[type].length;
  world[type][at] = await world.owner.patch(`/${type}/${world[type][at].id}`, fields);
}

const datesOf = ({ inDays, nights }) => ({
  checkIn: addDays(server.clock.now(), inDays),
  checkOut: addDays(server.clock.now(), inDays + nights),
});

const STEPS = {
  async book({ owner, bookings, apartments }, { place, stay }) {
    const guest = { guestName: `Guest ${bookings.length}`, apartmentId: apartments[place].id };
    bookings.push(await addBooking(server, owner, { ...guest, ...datesOf(stay) }));
  },
  async write({ owner, templates }, { timing }) {
    const name = `Template ${templates.length}`;
    templates.push(await addTemplate(owner, { ...timing, name, bodies: { en: `${name} for {guest_name}` } }));
  },
  move: (world, { index, stay }) => edit(world, 'bookings', index, datesOf(stay)),
  rehouse: (world, { index, place }) =>
    edit(world, 'bookings', index, { apartmentId: world.apartments[place].id }),
  cancel: (world, { index, on }) =>
    edit(world, 'bookings', index, { status: on ? 'cancelled' : 'confirmed' }),
  retime: (world, { index, timing }) => edit(world, 'templates', index, timing),
  shift: (world, { index, timing }) => edit(world, 'templates', index, { offsetHours: timing.offsetHours }),
  toggle: (world, { index, on }) => edit(world, 'templates', index, { active: on }),
  narrow: (world, { index, place, on }) =>
    edit(world, 'templates', index, { apartmentIds: on ? [world.apartments[place].id] : [] }),
  rezone: (world, { place, timeZone }) => edit(world, 'apartments', place, { timeZone }),
  async wait(world, { hours }) {
    const from = +server.clock.now();
    const until = from + hours * HOUR;
    const falling = pairsOf(world).filter(({ due }) => due > from && due <= until);
    for (const { body, due } of falling.sort((a, b) => a.due - b.due)) {
      if (!bodiesOf(world.sms).includes(body)) await passTimeOf(server, { scheduledAt: due });
      assert.ok(bodiesOf(world.sms).includes(body), `${body} was lost`);
      await check(world);
    }
    await passTimeOf(server, { scheduledAt: until + 10_000 });
  },
};

const stepOf = (...names) =>
  fc.record({
    name: fc.constantFrom(...names),
    index: fc.nat(11),
    place: fc.nat(1),
    on: fc.boolean(),
    hours: fc.integer({ min: 1, max: 48 }),
    timeZone: fc.constantFrom(...Object.keys(UTC_OFFSETS)),
    stay: fc.record({ inDays: fc.nat(4), nights: fc.integer({ min: 1, max: 3 }) }),
    timing: fc.record({
      trigger: fc.constantFrom(
        'booking_confirmed',
        'before_checkin',
        'after_checkin',
        'before_checkout',
        'after_checkout',
      ),
      offsetHours: fc.integer({ min: -48, max: 48 }),
      sendLate: fc.boolean(),
    }),
  });

const opening = fc.tuple(...['write', 'write', 'book', 'book', 'book'].map((name) => stepOf(name)));
const changes = fc.array(stepOf(...Object.keys(STEPS), 'wait', 'wait'), { minLength: 20, maxLength: 30 });

test('whatever changes, no template goes twice, none goes for a cancelled stay, and none that is due is lost', async () => {
  let sentInAll = 0;
  const property = fc.asyncProperty(opening, changes, async (first, then) => {
    const owner = await newOwner(server);
    const { sms } = await connectChannels(server, owner, ['sms']);
    const apartments = [];
    for (const timeZone of ['Asia/Tokyo', 'America/Bogota'])
      apartments.push(await addApartment(owner, { timeZone }));
    const world = { owner, sms, apartments, bookings: [], templates: [], checked: 0 };
    for (const step of [...first, ...then, { name: 'wait', hours: 10 * 24 }]) {
      await STEPS[step.name](world, step);
      await check(world);
    }
    sentInAll += world.checked;
  });
  await fc.assert(property, { seed: 20_270_715, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });
  assert.ok(sentInAll > RUN_COUNT * 5, `only ${sentInAll} messages went`);
});
