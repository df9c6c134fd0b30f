import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_WORDS } from '#domain/phrases/guest-pages/index.js';
import { AMENITIES } from '#domain/rules/amenities.js';
import { linkTo, tap, visit } from '../support/guest-pages.js';
import { addPhoto } from '../support/pictures.js';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, addBooking, newMember, newOwner } from '../support/workspace.js';

const server = await getSharedServer({ startsAt: '2027-07-01T03:00:00Z' });

const HOME = {
  timeZone: 'Asia/Tokyo',
  address: 'Cais das Gaivotas 12',
  doorCode: '4821*',
  wifiName: 'LoftNet',
  wifiPassword: 'sardinha',
  accessInstructions: 'The key is under the heron',
  teamNotes: 'The linen cupboard sticks',
};
const CODES = /4821\*|LoftNet|sardinha|heron|class="qr"/;

async function newPages({ inDays = -1, ...fields } = {}) {
  const owner = await newOwner(server);
  const apartment = await addApartment(owner, { ...HOME, ...fields });
  const book = (more) =>
    addBooking(server, owner, { apartmentId: apartment.id, guestLanguage: 'en', ...more });
  const booking = await book({ inDays });
  const [stay, share] = [
    await linkTo(owner, 'bookings', booking),
    await linkTo(owner, 'apartments', apartment),
  ];
  return { owner, apartment, booking, book, stay, share };
}

const passToTokyo = (date, time) => server.passUntil(`${date}T${time}:00+09:00`);
const statusesOf = (...urls) => Promise.all(urls.map(async (url) => (await visit(url)).status));

test('a share link is off until turned on, and dies when replaced, turned off or archived', async () => {
  const owner = await newOwner(server);
  const apartment = await addApartment(owner);
  const path = `/apartments/${apartment.id}`;
  assert.deepEqual(await owner.get(`${path}/link`), { url: null });

  const first = await linkTo(owner, 'apartments', apartment);
  assert.match(first, /\/listing\/[0-9a-f]{32}$/);
  assert.equal(await linkTo(owner, 'apartments', apartment), first);
  const replace = () => owner.post(`${path}/link/replace`, {}, { 'idempotency-key': 'once' });
  const { url: second } = await replace();
  assert.deepEqual(await replace(), { url: second });
  assert.deepEqual(await statusesOf(first, second, `${second}.`, `${second}0`), [404, 200, 200, 404]);

  for (const archived of [true, false]) {
    await owner.patch(path, { archived });
    assert.deepEqual(await statusesOf(second), [archived ? 404 : 200]);
  }
  assert.deepEqual(await owner.delete(`${path}/link`), { url: null });
  assert.match((await visit(second)).text, /This link doesn’t work/);
  assert.notEqual(await linkTo(owner, 'apartments', apartment), second);
});

test('only a tap on the guest page brings codes, even where the host repeated them in other texts', async () => {
  const { owner, apartment, stay, share } = await newPages({
    description: { en: 'Find us at Cais das Gaivotas 12.' },
    houseRules: { en: 'No parties. The wifi password is sardinha.' },
    addressNotes: 'The gate also takes 4821*',
  });
  await addPhoto(owner, apartment, { caption: 'Type 4821* here' });

  const [shared, previewed, tapped] = [await visit(share), await visit(stay), await tap(stay)];
  for (const { text } of [shared, previewed]) {
    assert.match(text, /No parties\. The wifi password is ••••\./);
    assert.doesNotMatch(text, CODES);
  }
  assert.doesNotMatch(shared.text, /Gaivotas|The gate|Lucía|linen/);
  assert.equal((await tap(share)).status, 404);
  assert.match(previewed.text, /Welcome, Lucía.*Show my codes.*Cais das Gaivotas 12/);
  assert.match(tapped.text, /4821\*.*heron.*LoftNet.*sardinha.*class="qr"/);
  assert.doesNotMatch(tapped.text, /linen/);
  assert.deepEqual(
    await statusesOf(share.replace('listing', 'stay'), stay.replace('stay', 'listing')),
    [404, 404],
  );
});

test('codes show from three hours before check-in until check-out, in the apartment’s zone', async () => {
  const { booking, stay } = await newPages({ inDays: 2 });
  await passToTokyo(booking.checkIn, '11:59');
  const early = await tap(stay);
  assert.match(early.text, /Your codes will be here from:.*12:00 PM/);
  assert.doesNotMatch(early.text, CODES);

  await passToTokyo(booking.checkIn, '12:00');
  assert.match((await tap(stay)).text, CODES);
  await passToTokyo(booking.checkOut, '10:59');
  assert.match((await tap(stay)).text, CODES);

  await passToTokyo(booking.checkOut, '11:00');
  const ended = await tap(stay);
  assert.equal(ended.status, 410);
  assert.doesNotMatch(ended.text, /4821\*|Gaivotas|Harbour|Lucía/);
});

test('a host can show codes sooner, but never before the earlier guest has left', async () => {
  const { owner, apartment, booking, book, stay } = await newPages({ inDays: 2 });
  assert.doesNotMatch((await tap(stay)).text, CODES);
  await owner.patch(`/apartments/${apartment.id}`, { codeLeadHours: 72 });
  assert.match((await tap(stay)).text, CODES);

  await book({ inDays: -2 });
  await passToTokyo(booking.checkIn, '10:59');
  assert.match((await tap(stay)).text, /Your codes will be here from:.*11:00 AM/);
  await passToTokyo(booking.checkIn, '11:00');
  assert.match((await tap(stay)).text, CODES);
});

test('in a double booking the later guest waits until the earlier stay is ended', async () => {
  const { owner, book, stay } = await newPages();
  const earlier = await book({ inDays: -2 });
  for (const status of ['cancelled', 'checked_out']) {
    await owner.patch(`/bookings/${earlier.id}`, { status: 'checked_in' });
    const { text } = await tap(stay);
    assert.match(text, /not free yet/);
    assert.doesNotMatch(text, CODES);
    await owner.patch(`/bookings/${earlier.id}`, { status });
    assert.match((await tap(stay)).text, CODES);
  }
});

test('the page and its photos follow a move, end on cancellation and return with the booking', async () => {
  const { owner, apartment, booking, stay } = await newPages();
  const other = await addApartment(owner, { name: 'Tile House', doorCode: '1964*' });
  const [before, now] = [await addPhoto(owner, apartment), await addPhoto(owner, other)].map(
    ({ id }) => `${stay}/photos/${id}`,
  );
  const edit = (fields) => owner.patch(`/bookings/${booking.id}`, fields);

  await edit({ apartmentId: other.id });
  const { text } = await tap(stay);
  assert.match(text, /Tile House.*1964\*/);
  assert.doesNotMatch(text, CODES);
  assert.deepEqual(await statusesOf(before, now), [404, 200]);
  await edit({ status: 'cancelled' });
  assert.deepEqual(await statusesOf(stay, now), [410, 404]);
  await edit({ status: 'confirmed' });
  await owner.patch(`/apartments/${other.id}`, { archived: true });
  assert.deepEqual(await statusesOf(stay, now), [200, 200]);
});

test('a page serves only its own gallery, under its own token, and nothing is cached, indexed or referred', async () => {
  const { owner, apartment, stay, share } = await newPages();
  const [shown, team, deleted] = [
    await addPhoto(owner, apartment),
    await addPhoto(owner, apartment, { album: 'team' }),
    await addPhoto(owner, apartment),
  ];
  await owner.patch(`/photos/${deleted.id}`, { album: 'bin' });

  for (const page of [stay, share]) {
    const photos = [shown, team, deleted].map(({ id }) => `${page}/photos/${id}`);
    assert.deepEqual(await statusesOf(...photos), [200, 404, 404]);
    const loaded = [...(await visit(page)).text.matchAll(/ src="(.*?)"/g)].map(
      ([, path]) => new URL(path, page).href,
    );
    assert.deepEqual(loaded, [photos[0]]);
    for (const url of [page, `${page}0`, photos[0]]) {
      const { headers } = await visit(url);
      assert.deepEqual(
        [headers.get('cache-control'), headers.get('referrer-policy')],
        ['no-store', 'no-referrer'],
      );
      assert.match(headers.get('x-robots-tag'), /noindex/);
      assert.match(headers.get('content-security-policy'), /^default-src 'none'/);
    }
  }
  await owner.delete(`/apartments/${apartment.id}/link`);
  assert.deepEqual(await statusesOf(`${share}/photos/${shown.id}`), [404]);
});

test('whatever a host or guest typed stays text', async () => {
  const typed = `"><blink>Tom & 'Jo'</blink>`;
  const texts = Object.fromEntries(
    [
      'address',
      'addressNotes',
      'doorCode',
      'wifiName',
      'wifiPassword',
      'accessInstructions',
      'licenceNumber',
    ].map((field) => [field, field + typed]),
  );
  const { owner, apartment, booking, stay, share } = await newPages({
    ...texts,
    title: { en: typed },
    description: { en: typed },
    houseRules: { en: typed },
  });
  await addPhoto(owner, apartment, { caption: typed });
  await owner.patch(`/bookings/${booking.id}`, { guestName: typed });
  await owner.patch(`/workspaces/${owner.workspaceId}`, { name: typed });
  for (const { text } of [await visit(share), await tap(stay)]) {
    assert.doesNotMatch(text, /<\/?blink/);
    assert.match(text, /&quot;&gt;&lt;blink&gt;Tom &amp; &#39;Jo&#39;/);
  }
});

test('pages speak the chosen language, else the guest’s, else the browser’s', async () => {
  const { owner, booking, stay, share } = await newPages({
    amenities: Object.keys(AMENITIES),
    description: { en: 'Bright loft', sv: 'Ljust loft' },
  });
  for (const [code, words] of Object.entries(PAGE_WORDS)) {
    await owner.patch(`/bookings/${booking.id}`, { guestLanguage: code });
    for (const { text } of [await tap(stay), await visit(`${share}?lang=${code}`)]) {
      assert.ok(text.includes(`<html lang="${code}" dir="${code === 'ar' ? 'rtl' : 'ltr'}">`));
      assert.ok(text.includes(words.amenities.firstAid) && text.includes('Bright loft'));
    }
  }
  const browsing = (url, languages) => visit(url, { headers: { 'accept-language': languages } });
  assert.match((await browsing(share, 'fi-FI, pt-BR;q=0.8, en;q=0.5')).text, /Sobre o alojamento/);
  assert.match((await browsing(`${share}?lang=nonsense`, 'sv-SE')).text, /About this place.*Ljust loft/);
  assert.match((await browsing(stay, 'de')).text, /<html lang="ar"/);
});

test('only the workspace’s hosts get links, and a suspended workspace has no pages', async () => {
  const { owner, apartment, booking, stay, share } = await newPages();
  const rights = { canSeeMessages: true, canSeeGuestContact: true, canSeeDocuments: true };
  const provider = await newMember(server, owner, {
    role: 'provider',
    apartmentIds: [apartment.id],
    ...rights,
  });
  for (const [outsider, status] of [
    [provider, 403],
    [await newOwner(server), 404],
  ]) {
    for (const path of [`/apartments/${apartment.id}/link`, `/bookings/${booking.id}/link`]) {
      for (const call of [
        ['GET', path],
        ['PUT', path, {}],
        ['POST', `${path}/replace`, {}],
      ]) {
        assert.equal((await outsider.call(...call)).status, status);
      }
    }
  }
  await server.db.owner.query(`update workspaces set status = 'suspended' where id = $1`, [
    owner.workspaceId,
  ]);
  assert.deepEqual(await statusesOf(stay, share), [404, 404]);
});
