import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { apartments } from '#domain/records/apartments.js';
import {
  buildTextsEdit,
  LISTING_TEXTS,
  chooseListingText,
  getListingTexts,
} from '#domain/rules/listing-texts.js';
import { findListingGaps } from '#domain/rules/listing.js';
import { applyEdit } from '#domain/rules/merge.js';
import { getOccupancy } from '#domain/rules/occupancy.js';
import { buildWifiPayload, buildWifiQr } from '#domain/rules/wifi.js';

const BARE = {
  ...{ timeZone: 'Asia/Tokyo', checkInTime: '15:00', checkOutTime: '11:00' },
  ...{ title: {}, description: {}, houseRules: {}, amenities: [], bedrooms: null },
  ...{ accessInstructions: '', accessLanguage: 'pt', accessTranslations: {} },
};

const withTexts = (apartment, texts, opened = apartment) =>
  applyEdit(apartments, apartment, buildTextsEdit(opened, texts));
const allTexts = (apartment) =>
  Object.fromEntries(LISTING_TEXTS.map((field) => [field, { ...getListingTexts(apartment, field) }]));

test('two people who opened the same listing and changed different texts both keep their work', () => {
  const change = fc.record({
    field: fc.constantFrom(...LISTING_TEXTS),
    language: fc.constantFrom('pt', 'en', 'ja'),
    text: fc.option(fc.string({ minLength: 1 }), { freq: 3 }),
    byFirst: fc.boolean(),
  });
  const changes = fc.uniqueArray(change, { selector: ({ field, language }) => field + language });
  function changed(apartment, list) {
    const texts = allTexts(apartment);
    for (const { field, language, text } of list) {
      if (text) texts[field][language] = text;
      else delete texts[field][language];
    }
    return texts;
  }

  fc.assert(
    fc.property(changes, changes, (earlier, later) => {
      const opened = withTexts(BARE, changed(BARE, earlier));
      const [first, second] = [true, false].map((who) =>
        changed(
          opened,
          later.filter(({ byFirst }) => byFirst === who),
        ),
      );
      const saved = withTexts(withTexts(opened, first), second, opened);
      assert.deepEqual(allTexts(saved), changed(opened, later));
      assert.equal(saved.accessInstructions, allTexts(saved).accessInstructions.pt ?? '');
    }),
    { seed: 9 },
  );
});

test('a guest reads access instructions in their language, else English, else as the host wrote them', () => {
  const apartment = { ...BARE, accessInstructions: 'Porta azul', accessTranslations: { de: 'Blaue Tür' } };
  const read = (from, language) => chooseListingText(from, 'accessInstructions', language).text;
  assert.deepEqual(
    [read(apartment, 'de-AT'), read(apartment, 'ja'), read(BARE, 'ja')],
    ['Blaue Tür', 'Porta azul', ''],
  );
  const withEnglish = { ...apartment, accessTranslations: { en: 'Blue door' } };
  assert.deepEqual([read(withEnglish, 'ja'), read(withEnglish, 'pt-BR')], ['Blue door', 'Porta azul']);
});

test('today’s state follows the apartment’s own clock', () => {
  const anna = { id: 'a', checkIn: '2027-05-08', checkOut: '2027-05-11', status: 'confirmed' };
  const lucia = { id: 'l', checkIn: '2027-05-11', checkOut: '2027-05-13', status: 'confirmed' };
  const at = (time, stays = [lucia, anna]) => {
    const { state, next, bookedTonight } = getOccupancy(BARE, stays, Date.parse(`2027-05-${time}+09:00`));
    return [state, next?.id, bookedTonight];
  };
  assert.deepEqual(at('07T23:59'), ['free', 'a', false]);
  assert.deepEqual(at('08T00:00'), ['arrival', 'a', true]);
  assert.deepEqual(at('08T15:00'), ['occupied', 'l', true]);
  assert.deepEqual(at('11T08:00'), ['turnover', 'l', true]);
  assert.deepEqual(at('11T14:59'), ['turnover', 'l', true]);
  assert.deepEqual(at('11T15:00'), ['occupied', undefined, true]);
  assert.deepEqual(at('13T10:59'), ['departure', undefined, false]);
  assert.deepEqual(at('13T11:00'), ['free', undefined, false]);

  assert.deepEqual(at('11T12:00', [anna, { ...lucia, status: 'checked_in' }]), ['occupied', undefined, true]);
  assert.deepEqual(at('11T12:00', [anna, { ...lucia, status: 'cancelled' }]), ['free', undefined, false]);
  assert.deepEqual(at('10T12:00', [{ ...anna, status: 'checked_out' }, lucia]), ['free', 'l', false]);
});

test('the checklist names what is missing, and the languages of coming guests', () => {
  const stays = ['ja', 'pt', 'ja', 'en'].map((guestLanguage) => ({ guestLanguage }));
  assert.deepEqual(findListingGaps(BARE, { photoCount: 4, stays }), {
    missing: ['address', 'accessInstructions', 'wifi', 'photos', 'description', 'rooms', 'houseRules'],
    languages: [],
  });

  const withoutWifi = { ...BARE, address: 'Rua 1', bedrooms: 0, amenities: ['garden'] };
  const written = withTexts(withoutWifi, {
    description: { pt: 'Luz', en: 'Light' },
    accessInstructions: { pt: 'Porta' },
  });
  const { missing, languages } = findListingGaps(written, { photoCount: 5, stays });
  assert.deepEqual(missing, ['houseRules']);
  assert.deepEqual(
    languages.map(({ language, fields }) => [language, fields]),
    [
      ['ja', ['description', 'accessInstructions']],
      ['en', ['accessInstructions']],
    ],
  );
});

test('a wifi code escapes the signs that divide its fields', () => {
  assert.equal(
    buildWifiPayload({ wifiName: 'Café; "3,º"', wifiPassword: 'a:b\\c' }),
    String.raw`WIFI:T:WPA;S:Café\; \"3\,º\";P:a\:b\\c;;`,
  );
  assert.equal(buildWifiPayload({ wifiName: 'Open', wifiPassword: '' }), 'WIFI:T:nopass;S:Open;;');
  assert.equal(buildWifiQr({ wifiName: '', wifiPassword: 'x' }), null);
  assert.match(buildWifiQr({ wifiName: '网'.repeat(100), wifiPassword: '密'.repeat(100) }).path, /^M4 4h1/);
});
