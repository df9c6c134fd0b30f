import { choose, DESKTOP, expect, field, press, test, text } from '../support/browser.js';
import { addPhoto } from '../support/pictures.js';
import { addApartment, newMember, newOwner, newStay } from '../support/workspace.js';

const reread = (member, { id }) => member.get(`/apartments/${id}`);

test('a first booking leads to adding an apartment, and back to the booking', async ({ server, device }) => {
  const page = await device({ as: await newOwner(server), at: 'bookings/edit' });
  await press(page, 'Add apartment');
  await press(page, 'Save');
  await expect(text(page, 'Give the apartment a name.')).toBeVisible();
  await field(page, 'Name').fill('Harbour Loft');
  await press(page, 'Save');
  await expect(text(page, 'New booking')).toBeVisible();
  await expect(text(page, 'Harbour Loft')).toBeVisible();
});

test('two managers editing one listing both keep their work', async ({ server, device }) => {
  const { owner, apartment } = await newStay(server, { channels: [] });
  await owner.patch(`/apartments/${apartment.id}`, {
    description: { en: 'A loft', fr: 'Un loft', de: 'Ein Loft' },
    accessInstructions: 'Blue door',
  });
  const at = `apartments/${apartment.id}`;
  const phone = await device({ as: owner, at });
  const desk = await device({ as: await newMember(server, owner, { role: 'manager' }), at, ...DESKTOP });

  await press(phone, /things to add/);
  await press(phone, /Texts in Spanish.*Lucía Ortega/);
  await expect(text(phone, 'Blue door')).toBeVisible();
  await field(phone, 'Description').fill('Un ático');
  await field(phone, 'Access instructions').fill('Puerta azul');

  await press(desk, 'Edit: About');
  await field(desk, 'Description').fill('A bright loft');
  await expect(text(desk, 'also needs changing in: Deutsch, Français')).toBeVisible();
  await press(desk, 'Deutsch');
  await press(desk, 'Remove Deutsch');
  await press(desk, 'Remove');
  await press(desk, 'Save');

  await press(phone, 'English');
  await expect(phone.getByRole('status').filter({ hasText: 'Someone else' })).toContainText('A bright loft');
  await press(phone, 'Save');
  await desk.getByRole('tab', { name: 'Español' }).click();
  await expect(text(desk, 'Un ático')).toBeVisible();

  for (const page of [phone, desk]) await choose(page, 'Edit apartment', 'Door code and wifi');
  await field(phone, 'Door code').fill('1111');
  await field(desk, 'Wifi name').fill('LoftNet');
  for (const page of [phone, desk]) {
    await press(page, 'Save');
    await press(page, 'Access');
  }
  await expect(text(phone, 'LoftNet')).toBeVisible();
  expect(await reread(owner, apartment)).toEqual(
    expect.objectContaining({
      description: { en: 'A bright loft', es: 'Un ático', fr: 'Un loft' },
      accessInstructions: 'Blue door',
      accessTranslations: { es: 'Puerta azul' },
      doorCode: '1111',
    }),
  );
});

test('typed text outlives a wrong turn, a fault in another language and a lost connection', async ({
  server,
  device,
}) => {
  const owner = await newOwner(server);
  const apartment = await addApartment(owner);
  const page = await device({ as: owner, at: `apartments/${apartment.id}` });
  await press(page, /Describe the apartment/);
  await field(page, 'Title').fill('x'.repeat(121));
  await choose(page, 'Add language', 'Français');
  await field(page, 'Title').fill('Loft lumineux');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(text(page, 'English: Use at most 120 characters.')).toBeVisible();

  await press(page, 'English');
  await field(page, 'Title').fill('Bright loft');
  await page.context().setOffline(true);
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(/connect|offline|reach/i);
  await page.context().setOffline(false);
  await press(page, 'Save');
  await expect(page.getByRole('tab', { name: 'Français' })).toBeVisible();
  expect((await reread(owner, apartment)).title).toEqual({ en: 'Bright loft', fr: 'Loft lumineux' });
});

test('a copy takes the listing and none of the way in; archiving warns, and can be undone', async ({
  server,
  device,
}) => {
  const { owner, apartment } = await newStay(server, { channels: [] });
  const listing = { houseRules: { en: 'No parties' }, amenities: ['pool'], beds: 3, checkInTime: '16:00' };
  await owner.patch(`/apartments/${apartment.id}`, {
    ...listing,
    address: 'Calçada 21',
    accessInstructions: 'Blue door',
  });
  const page = await device({ as: owner, at: 'apartments' });
  await press(page, /Harbour Loft/);
  await choose(page, 'Edit apartment', 'Make a copy');
  await field(page, 'Name').fill('Upper Loft');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Upper Loft' })).toBeVisible();
  const { changes } = await owner.get('/sync');
  expect(changes.apartments.at(-1)).toMatchObject({
    ...listing,
    name: 'Upper Loft',
    address: '',
    doorCode: '',
    accessInstructions: '',
  });

  await press(page, 'Back');
  await field(page, 'Search apartments').fill(' CALCADA');
  await expect(text(page, 'Upper Loft')).toBeHidden();
  await press(page, /Harbour Loft/);
  await choose(page, 'Edit apartment', 'Archive');
  await expect(text(page, 'It still has 1 current or future stay.')).toBeVisible();
  await press(page, 'Archive');
  await expect(text(page, 'This apartment is archived.')).toBeVisible();
  await press(page, 'Back');
  await expect(text(page, 'No apartment matches')).toBeVisible();
  await press(page, /Archived/);
  await press(page, 'Restore');
  await expect(page.getByRole('button', { name: /Harbour Loft.*Lucía arrives/ })).toBeVisible();
});

test('a provider sees their own apartments and nothing of the others', async ({ server, device }) => {
  const { owner, apartment } = await newStay(server, { channels: [] });
  await owner.patch(`/apartments/${apartment.id}`, { teamNotes: 'Linen is in the hall' });
  await addPhoto(owner, apartment, { caption: 'Living room' });
  await owner.post('/stock-items', { apartmentId: apartment.id, name: 'Soap', quantity: 1, minimum: 2 });
  const other = await addApartment(owner, { name: 'Other Place' });
  const provider = await newMember(server, owner, { apartmentIds: [apartment.id] });
  const page = await device({ as: provider, at: 'apartments', ...DESKTOP });
  await press(page, /Harbour Loft.*1 low/);
  await press(page, 'Show: Door code');
  await expect(page.getByRole('main')).toContainText(/Living room.*4821.*Linen is in the hall/);
  await expect(page.locator('body')).not.toContainText(/Other Place|Lucía|Inbox|Edit|Free tonight/);
  await press(page, 'Stock');
  await expect(text(page, 'Soap')).toBeVisible();

  await page.goto(`./apartments/${other.id}`);
  await expect(text(page, 'Not found')).toBeVisible();
});
