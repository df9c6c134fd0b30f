import { readFile, writeFile } from 'node:fs/promises';
import { choose, DESKTOP, expect, field, press, test, text } from '../support/browser.js';
import { centreOf, dragMouse, slide } from '../support/gestures.js';
import { addPhoto, jpeg, plain } from '../support/pictures.js';
import { addApartment, loadAll, newOwner } from '../support/workspace.js';

const createFile = (name, buffer) => ({ name, buffer });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getRows = (page) => page.getByRole('listitem');

// Passes paths, because Playwright decodes a buffer inside the page, which takes seconds for 25 MB.
async function pickFiles(page, buttonName, files) {
  const paths = files.map(({ name }) => test.info().outputPath(name));
  await Promise.all(files.map(({ buffer }, index) => writeFile(paths[index], buffer)));
  const chooser = page.waitForEvent('filechooser');
  await choose(page, buttonName, 'Choose files');
  await (await chooser).setFiles(paths);
}

async function strokeBetween(page, from, to) {
  const handle = (number) => page.getByRole('img', { name: `Drag photo ${number}` });
  await handle(from).hover({ trial: true });
  return [await centreOf(handle(from)), await centreOf(handle(to))];
}

const keptPhotos = (page, { memberId }) =>
  page.evaluate(async (name) => {
    // Opening it would create it.
    if (!(await indexedDB.databases()).some((database) => database.name === name)) return 0;
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    return result((await result(indexedDB.open(name))).transaction('files').objectStore('files').count());
  }, `innlet.photos.${memberId}`);

test('a listing is built from nothing, arranged by touch and by mouse, and is the same on both devices', async ({
  server,
  device,
}) => {
  const owner = await newOwner(server);
  const phone = await device({ as: owner, at: 'apartments' });
  await press(phone, 'Add apartment');
  await field(phone, 'Name').fill('Harbour Loft');
  await press(phone, 'Save');
  await press(phone, /Describe the apartment/);
  await field(phone, 'Description').fill('A bright loft above the harbour.');
  await press(phone, 'Save');
  await pickFiles(phone, 'Add photos', [
    createFile(
      'sofa.jpg',
      await plain('teal', 3000, 1500).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    ),
    createFile('bed.jpg', await readFile('test/support/red.heic')),
    createFile('poster.jpg', Buffer.alloc(25_000_000)),
    createFile('notes.jpg', Buffer.from('Not a picture')),
  ]);
  await expect(text(phone, /larger than 20 MB/)).toBeVisible();
  await expect(text(phone, /Choose a JPEG, PNG or HEIC file/)).toBeVisible();
  await press(phone, 'Discard poster.jpg');
  await press(phone, 'Discard notes.jpg');
  const { apartments, photos } = await loadAll(owner);
  expect(photos).toMatchObject([{ width: 1000, height: 2000 }, { width: 96 }]);

  const desk = await device({ as: owner, at: `apartments/${apartments[0].id}`, ...DESKTOP });
  await expect(text(desk, 'A bright loft above the harbour.')).toBeVisible();
  const dataTransfer = await desk.evaluateHandle(
    (bytes) => {
      const dragged = new DataTransfer();
      dragged.items.add(new File([new Uint8Array(bytes)], 'view.jpg', { type: 'image/jpeg' }));
      return dragged;
    },
    [...(await jpeg('gold'))],
  );
  await getButton(desk, 'Add photos').dispatchEvent('drop', { dataTransfer });
  for (const page of [phone, desk]) await press(page, 'Arrange');
  for (const [index, caption] of ['Sofa', 'Bed', 'View'].entries()) {
    await press(phone, `Caption photo ${index + 1}`);
    await field(phone, 'Caption').fill(caption);
    await press(phone, 'Save');
  }

  const bothShow = (...captions) =>
    Promise.all(
      [phone, desk].map((page) => expect(getRows(page)).toHaveText(captions.map((word) => new RegExp(word)))),
    );
  await slide(phone, await strokeBetween(phone, 3, 1));
  await bothShow('View', 'Sofa', 'Bed');
  await dragMouse(desk, await strokeBetween(desk, 2, 3));
  await bothShow('View', 'Bed', 'Sofa');
  await choose(phone, 'Options for photo 3', 'Make it the cover');
  await bothShow('Sofa', 'View', 'Bed');
  await choose(desk, 'Options for photo 1', 'Edit the caption');
  await expect(field(desk, 'Caption')).toBeFocused();
  await press(desk, 'Close');
  await choose(phone, 'Options for photo 2', 'Delete');
  await bothShow('Sofa', 'Bed');
  await press(phone, 'Undo');
  await bothShow('Sofa', 'View', 'Bed');
});

test('the cover and the viewer are swiped, zoomed and stepped through', async ({ server, device }) => {
  const owner = await newOwner(server);
  const apartment = await addApartment(owner);
  for (const caption of ['Sofa', 'Bed', 'View']) await addPhoto(owner, apartment, { caption });
  const at = `apartments/${apartment.id}`;
  const leftwards = (y) => [
    { x: 340, y },
    { x: 40, y },
  ];

  const phone = await device({ as: owner, at });
  await expect(text(phone, '1 / 3')).toBeVisible();
  await getButton(phone, 'View full screen').tap({ trial: true });
  await slide(phone, leftwards(180));
  await expect(text(phone, '2 / 3')).toBeVisible();
  await getButton(phone, 'View full screen').tap();
  const viewer = phone.getByRole('dialog');
  await expect(viewer).toContainText('2 of 3');
  await slide(phone, leftwards(300));
  await expect(viewer).toContainText(/3 of 3.*View/);
  await slide(
    phone,
    [
      { x: 170, y: 420 },
      { x: 70, y: 420 },
    ],
    [
      { x: 220, y: 420 },
      { x: 320, y: 420 },
    ],
  );
  await press(phone, 'Zoom out');
  await expect(getButton(phone, 'Zoom in')).toBeVisible();
  await slide(phone, [
    { x: 200, y: 300 },
    { x: 200, y: 650 },
  ]);
  await expect(viewer).toBeHidden();

  const desk = await device({ as: owner, at, ...DESKTOP });
  await press(desk, 'Next photo');
  await expect(text(desk, '2 / 3')).toBeVisible();
  await press(desk, 'Photo 1 · Sofa');
  await expect(desk.getByRole('dialog')).toContainText('1 of 3');
  await desk.keyboard.press('ArrowRight');
  await expect(desk.getByRole('dialog')).toContainText(/2 of 3.*Bed/);
});

test('photos picked offline outlive a restart, and seen ones stay until signing out', async ({
  server,
  device,
}) => {
  const owner = await newOwner(server);
  const apartment = await addApartment(owner);
  await addPhoto(owner, apartment, { caption: 'Sofa' });
  const page = await device({ as: owner, at: `apartments/${apartment.id}` });
  await expect.poll(() => keptPhotos(page, owner)).toBe(2);

  const api = /\/(auth|media|sync)\b/;
  await page.route(api, (route) => route.abort());
  await page.reload();
  await pickFiles(page, 'Add photos', [createFile('bed.jpg', await jpeg('gold'))]);
  await expect(text(page, 'Offline · 1 change waiting for connection')).toBeVisible();
  await page.reload();
  await expect(text(page, /^Waiting for connection/)).toBeVisible();
  await expect(getButton(page, 'Photo 1 · Sofa').locator('img').last()).toHaveJSProperty('naturalWidth', 60);

  await page.unroute(api);
  await page.reload();
  await expect(text(page, 'Photos · 2 of 50')).toBeVisible();
  await press(page, 'Back');
  await choose(page, 'Menu', 'Settings');
  await press(page, 'Sign out');
  await press(page, 'Sign out');
  await expect.poll(() => keptPhotos(page, owner)).toBe(0);
});
