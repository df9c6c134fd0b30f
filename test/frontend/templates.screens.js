import { screen, waitFor } from '@testing-library/react-native';
import { launchAs, launchAt, press, see, setWideWindow, type } from './support/app';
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

describe('beside its list', () => {
  async function openGoodbyeTemplate() {
    const { email, asOwner } = await newStay({ channels: ['sms'] });
    const { id } = await asOwner('POST', '/templates', {
      name: 'Goodbye',
      trigger: 'after_checkout',
      bodies: { en: 'Bye', es: 'Adiós', de: 'Tschüss' },
    });
    setWideWindow();
    await launchAt(email, 'templates');
    await press(/^Goodbye/);
    return { asOwner, templatePath: `/templates/${id}` };
  }

  test('an edit of a template keeps a translation that changed meanwhile', async () => {
    const { asOwner, templatePath } = await openGoodbyeTemplate();
    await type('Message in English', 'Come again');
    await see(/Older than the English text: Spanish, German\./);
    await press('Deutsch');
    await press('Remove German');
    await asOwner('PATCH', templatePath, { bodies: { es: 'Vuelve pronto' } });
    await press('Save');
    await waitFor(() => expect(screen.queryAllByLabelText('Name').length).toBe(0));
    expect((await asOwner('GET', templatePath)).bodies).toEqual({ en: 'Come again', es: 'Vuelve pronto' });
  });

  test('a template’s copy starts turned off, is turned on and deleted', async () => {
    await openGoodbyeTemplate();
    await press('Duplicate');
    await screen.findByDisplayValue('Goodbye (copy)');
    await press('Save');
    const name = /\(copy\)/;
    await screen.findByRole('switch', { name, checked: false });
    await press(name, 'switch');
    await see(/This queues 1 message/);
    await press('Turn on');
    await screen.findByRole('switch', { name, checked: true });

    await press(/^Goodbye \(copy\)/);
    await press('Delete');
    await see('Delete “Goodbye (copy)”?');
    await press('Delete');
    await see('Choose a template');
    await waitFor(() => expect(screen.queryAllByRole('switch', { name }).length).toBe(0));
  });
});
