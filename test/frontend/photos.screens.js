import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { waitUntil } from '../support/wait-until';
import { launch, launchAs, launchAt, press, see, type } from './support/app';
import { createPhone } from './support/phone';
import { getMediaStatus, logIn, newStay } from './support/server';

const bytes = readFileSync('test/support/red.heic');
const picked = (name, more) => ({ name, bytes, size: bytes.length, mimeType: 'image/heic', ...more });

async function openListing(phone = createPhone()) {
  const stay = await newStay();
  phone.takeOpeningPath = () => `/app/apartments/${stay.apartment.id}`;
  await launchAs(stay.email, phone);
  await see('Add photos');
  return { phone, saved: async () => (await stay.asOwner('GET', '/sync')).changes.photos ?? [] };
}

async function add(phone, buttonName, result) {
  phone.pickFiles.mockResolvedValueOnce(result);
  await press(buttonName);
  await press('Take a photo');
}

test('a host adds, captions, arranges and views photos, and moves a team photo into the gallery', async () => {
  const { phone, saved } = await openListing();
  await add(phone, 'Add photos', { files: [picked('sofa.heic'), picked('poster.heic', { size: 25e6 })] });
  await see('Photos · 1 of 50');
  await see(/larger than 20 MB/);

  await add(phone, 'Add team photos', { files: [picked('bed.heic')] });
  await see('Team photos · hidden from guests');
  await press('Photo 1');
  await press('Photo options');
  await press(/Move to the gallery/);

  await press('Arrange');
  await press('Caption photo 2');
  await type('Caption', ' Bedroom ');
  await press('Save');
  await press('Options for photo 2');
  await press('Move earlier');
  await press('Photo 1 · Bedroom');
  await see('1 of 2');
  await waitUntil(async () =>
    (await saved()).some(({ caption, order }) => caption === 'Bedroom' && order === 0),
  );
});

test('a photo taken while Android destroyed the app is announced at the next start', async () => {
  const { phone, saved } = await openListing();
  await add(phone, 'Add photos', new Promise(() => {}));
  await screen.unmountAsync();

  phone.takePendingFiles.mockResolvedValueOnce([picked('sofa.heic')]);
  await launch(phone);
  await see('Innlet restarted, and your photo was added');
  await waitUntil(async () => (await saved()).length === 1);
});

test('an upload waits for a connection through a restart, and a lost answer makes no second photo', async () => {
  const phone = createPhone();
  const { httpAdapter } = phone;
  let tries = 0;
  phone.httpAdapter = async (config) => {
    const answer = await httpAdapter(config);
    if (config.url === '/media' && (tries += 1) === 1) throw new Error('The answer was lost');
    return answer;
  };
  const { saved } = await openListing(phone);
  phone.setOnline(false);
  await add(phone, 'Add photos', { files: [picked('sofa.heic'), picked('blurred.heic')] });
  await press('Cancel the upload of blurred.heic');
  await see('Offline · 1 change waiting for connection');

  await screen.unmountAsync();
  await launch(phone);
  await see('Waiting for connection');
  phone.setOnline(true);
  await waitUntil(() => tries === 2);
  await see('Photos · 1 of 50');
  expect(await saved()).toMatchObject([{ fileName: 'sofa.jpg' }]);
});

test('an upload that a full server turned down can be tried again', async () => {
  const phone = createPhone();
  const { httpAdapter } = phone;
  const answers = [{ status: 507, data: { code: 'storage_full', message: 'No room.' } }];
  phone.httpAdapter = (config) =>
    config.url === '/media' && answers.length > 0
      ? Promise.reject(Object.assign(new Error('Full'), { response: answers.pop() }))
      : httpAdapter(config);
  await openListing(phone);
  await add(phone, 'Add photos', { files: [picked('sofa.heic')] });
  await see('No room.');
  await press('Try sofa.heic again');
  await see('Photos · 1 of 50');
});

test('a denied camera is explained, with the way to Settings', async () => {
  const { phone } = await openListing();
  await add(phone, 'Add photos', { files: [], denied: true });
  await see('Innlet may not use your camera');
  await press('Open Settings');
  await waitUntil(() => phone.openSettings.mock.calls.length === 1);
});

describe('a provider', () => {
  async function openAsProvider() {
    const stay = await newStay();
    const photo = await stay.addApartmentPhoto({ caption: 'Sofa' });
    const provider = await stay.inviteMember();
    const phone = await launchAt(provider.email, `apartments/${stay.apartment.id}?tab=listing`);
    await screen.findByRole('button', { name: 'Photo 1 · Sofa' });
    return { ...stay, photo, provider, phone };
  }

  test('adds a team photo, and cannot change the gallery', async () => {
    const { phone } = await openAsProvider();
    expect(screen.queryAllByRole('button', { name: /^(Add photos|Arrange)$/ }).length).toBe(0);
    await add(phone, 'Add team photos', { files: [picked('shelf.heic')] });
    await screen.findByRole('button', { name: 'Photo 1' });
  });

  test('gets no other apartment’s file, and keeps none once taken off their own', async () => {
    const { phone, provider, photo, asOwner, addApartmentPhoto } = await openAsProvider();
    const other = await asOwner('POST', '/apartments', { name: 'Alfama Nest', timeZone: 'Europe/Lisbon' });
    const otherPhoto = await addApartmentPhoto({ apartmentId: other.id });
    const { accessToken } = await logIn(provider.email, phone);
    expect(await getMediaStatus(photo, accessToken)).toBe(200);
    expect(await getMediaStatus(otherPhoto, accessToken)).toBe(404);

    const photoDirectory = phone.openDirectory(`photos.${provider.id}`);
    await waitUntil(async () => (await photoDirectory.keys()).length > 0);
    await asOwner('PATCH', `/members/${provider.id}`, { apartmentIds: [] });
    await waitUntil(async () => (await photoDirectory.keys()).length === 0);
  });
});
