import { launchAs, press, see, type } from './support/app';
import { newStay } from './support/server';

async function openTemplates() {
  const stay = await newStay({ channels: ['messenger'] });
  await launchAs(stay.email);
  await press(/^Menu/);
  await press(/Templates/);
  await see('Write it once');
  return async () => (await stay.asOwner('GET', '/sync')).changes.templates;
}

test('a host adds the door code from the library, and is asked about late guests', async () => {
  const saved = await openTemplates();
  await press('Open the library');
  await press('日本語');
  await see(/ドアの暗証番号は 1234 です/);
  await press('Add Door code');
  await see(/“Wifi” is not filled in for Harbour Loft/);
  await see(/This queues 1 message/);
  await press('Add and turn on');
  await press('Yes, send late');
  await see('Added');

  const [template] = await saved();
  expect(template).toMatchObject({ trigger: 'before_checkin', active: true, sendLate: true });
  expect(template.languages).toHaveLength(12);
});

test('a host writes a template, mends a placeholder and has WhatsApp approve it', async () => {
  const saved = await openTemplates();
  await press('Write your own');
  await type('Name', 'Parking');
  await press('Save');
  await see('Write the message in at least one language.');

  await type('Message in English', 'Hello {first name}, park in the yard.');
  await press('Replace');
  await see('Hello Lucía, park in the yard.');
  await see(/1 upcoming guest speaks Spanish and would get English/);
  await press(/WhatsApp approval/);
  await press('Submit English');
  await see('Approved');
  await press('Close');
  await press('Save');
  await see('Ready to use, in twelve languages');

  expect(await saved()).toMatchObject([
    { trigger: 'manual', bodies: { en: 'Hello {guest_first_name}, park in the yard.' } },
  ]);
});
