import { screen } from '@testing-library/react-native';
import { choose, findByContent, launchAt, press, pressRow, see, setWideWindow, type } from './support/app';
import { createClient, newStay } from './support/server';

/** Opens an apartment that has `fields`. `editElsewhere` saves a change as a second manager. */
async function openListing(fields) {
  const { email, asOwner, apartment, inviteMember } = await newStay();
  const path = `/apartments/${apartment.id}`;
  if (fields) await asOwner('PATCH', path, fields);
  const asManager = await createClient((await inviteMember({ role: 'manager' })).email);
  return {
    phone: await launchAt(email, `apartments/${apartment.id}`),
    editElsewhere: (changes) => asManager('PATCH', path, changes),
    getSaved: () => asOwner('GET', path),
  };
}

describe('two managers editing one listing both keep their work', () => {
  const TEXTS = {
    description: { en: 'A loft', fr: 'Un loft', de: 'Ein Loft' },
    accessInstructions: 'Blue door',
  };
  const MERGED_DESCRIPTION = { en: 'A bright loft', es: 'Un ático', fr: 'Un loft' };

  test('when this one adds a language', async () => {
    const { editElsewhere, getSaved } = await openListing(TEXTS);
    await press(/things to add/);
    await pressRow(/Texts in Spanish.*Lucía Ortega/);
    await see(/Blue door/);
    await type('Description', 'Un ático');
    await type('Access instructions', 'Puerta azul');
    await editElsewhere({ description: { en: 'A bright loft', de: null } });

    await press('English');
    await findByContent('status', /Someone else.*A bright loft/);
    await press('Save');
    await screen.findByRole('tab', { name: 'Español' });
    expect(await getSaved()).toEqual(
      expect.objectContaining({
        description: MERGED_DESCRIPTION,
        accessInstructions: 'Blue door',
        accessTranslations: { es: 'Puerta azul' },
      }),
    );
  });

  test('when this one rewrites a text and removes a language', async () => {
    setWideWindow();
    const { editElsewhere, getSaved } = await openListing(TEXTS);
    await press('Edit: About');
    await type('Description', 'A bright loft');
    await see(/also needs changing in: Deutsch, Français/);
    await press('Deutsch');
    await press('Remove Deutsch');
    await press('Remove');
    await editElsewhere({ description: { es: 'Un ático' } });
    await press('Save');

    await press('Español', 'tab');
    await see('Un ático');
    expect((await getSaved()).description).toEqual(MERGED_DESCRIPTION);
  });

  test('when they change different fields of one form', async () => {
    const { editElsewhere, getSaved } = await openListing();
    await choose('Edit apartment', 'Door code and wifi');
    await type('Door code', '1111');
    await editElsewhere({ wifiName: 'LoftNet' });
    await press('Save');
    await press('Access');
    await see(/LoftNet/);
    expect(await getSaved()).toMatchObject({ doorCode: '1111', wifiName: 'LoftNet' });
  });
});

test('typed text survives Back, an error in another language and a lost connection', async () => {
  const { phone, getSaved } = await openListing();
  await press(/Describe the apartment/);
  await type('Title', 'x'.repeat(121));
  await choose('Add language', 'Français');
  await type('Title', 'Loft lumineux');
  await press('Back');
  await press('Keep editing');
  await press('Save');
  await see(/English: Use at most 120 characters\./);

  await press('English');
  await type('Title', 'Bright loft');
  phone.setOnline(false);
  await press('Save');
  await findByContent('alert', /connect|offline|reach/i);
  phone.setOnline(true);
  await press('Save');
  await screen.findByRole('tab', { name: 'Français' });
  expect((await getSaved()).title).toEqual({ en: 'Bright loft', fr: 'Loft lumineux' });
});
