import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createTextPdf } from '../../dev/seed/specimens.js';
import { createPdf } from '../support/attachments.js';
import { choose, DESKTOP, expect, press, test, text } from '../support/browser.js';
import { loadAll, LUCIA, newStay } from '../support/workspace.js';

const MEGABYTE = 1024 * 1024;

async function pickDocument(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await choose(page, /Add a document/, 'Choose files');
  await (await chooser).setFiles(file);
}

/** Random pixels, which compress to about 2 MB. */
function createLargePhoto() {
  const raw = { width: 2400, height: 1350, channels: 3 };
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg()
    .toBuffer();
}

const getImageWidth = (page, name) =>
  page
    .getByRole('img', { name, exact: true })
    .last()
    .evaluate((image) => image.naturalWidth);

test('acceptance check 7: a 25 MB PDF is refused, and a 2 MB photo appears on a second device', async ({
  server,
  device,
}) => {
  const { owner, booking } = await newStay(server, { channels: [] });
  const phone = await device({ as: owner, at: `bookings/${booking.id}` });
  const desktop = await device({ as: owner, at: `bookings/${booking.id}`, ...DESKTOP });

  await test.step('the PDF is refused with a size message', async () => {
    const { fileName, bytes } = createPdf('contract.pdf', 25 * MEGABYTE);
    const path = test.info().outputPath(fileName);
    await writeFile(path, bytes);
    await pickDocument(phone, path);
    await expect(text(phone, 'This file is larger than 20 MB')).toBeVisible();
  });
  await test.step('the photo opens on the second device at 2,000 px', async () => {
    const buffer = await createLargePhoto();
    expect(buffer.length / MEGABYTE).toBeCloseTo(2, 0);
    await pickDocument(phone, { name: 'passport.jpg', mimeType: 'image/jpeg', buffer });
    await press(phone, 'Passport');
    await press(desktop, /^Passport Photo/);
    await expect.poll(() => getImageWidth(desktop, 'Passport')).toBe(2000);
    expect((await loadAll(owner)).documents).toMatchObject([{ kind: 'passport' }]);
  });
});

test('acceptance check 11: Call opens the dialer with the number, and adds a call log entry', async ({
  server,
  device,
}) => {
  const { owner, booking } = await newStay(server, { channels: [] });
  const page = await device({ as: owner, at: `bookings/${booking.id}` });
  // Chromium hands a tel: link to the operating system; only the DevTools protocol reports that.
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  const navigation = new Promise((resolve) => session.once('Page.frameRequestedNavigation', resolve));

  await press(page, 'Call');
  expect((await navigation).url).toBe(`tel:${LUCIA.guestPhone}`);
  await expect(text(page, 'You called the guest')).toBeVisible();
  await expect
    .poll(async () => (await loadAll(owner)).callLogs)
    .toMatchObject([{ bookingId: booking.id, memberId: owner.memberId, number: LUCIA.guestPhone }]);
  // Chromium's prompt for the tel: link would block the next test's input.
  await page.close();
});

test('a host reads a PDF page by page, pins it and deletes it', async ({ server, device }) => {
  const { owner, booking } = await newStay(server, { channels: [] });
  await owner.upload(
    { bookingId: booking.id, kind: 'contract' },
    createTextPdf([['One'], ['Two']]),
    'contract.pdf',
  );
  const page = await device({ as: owner, at: `bookings/${booking.id}` });
  const getDocuments = async () => (await loadAll(owner)).documents;

  await press(page, /^Contract PDF/);
  await expect(text(page, '1 of 2')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect.poll(() => getImageWidth(page, 'Page 2')).toBeGreaterThan(1000);

  await choose(page, 'Document options', 'Pin');
  await expect.poll(getDocuments).toMatchObject([{ pinned: true }]);

  await choose(page, 'Document options', 'Delete document');
  await press(page, 'Delete');
  await expect.poll(getDocuments).toEqual([]);
});
