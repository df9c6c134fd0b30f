import AxeBuilder from '@axe-core/playwright';
import { DESKTOP, expect, field, press, test, text } from '../support/browser.js';
import { addPhoto } from '../support/pictures.js';
import { addBooking, newStay } from '../support/workspace.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const MAX_TAB_PRESSES = 40;

const getButton = (page, name) => page.getByRole('button', { name }).first();
const getTab = (page, name) => page.getByRole('tab', { name }).first();

async function expectNoSeriousViolations(page, readyText) {
  await expect(text(page, readyText).first()).toBeVisible();
  // Legacy mode skips the extra page that axe otherwise opens for each run to merge the results of frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, page.url()).toEqual([]);
}

async function tabTo(page, locator) {
  await expect(locator).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await locator.evaluate((element) => element.matches(':focus'))) break;
    await page.keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
}

test('axe finds nothing serious on the main screens, a sheet and a guest page', async ({
  server,
  device,
}) => {
  const { owner, apartment, booking } = await newStay(server, { channels: ['sms'] });
  await addPhoto(owner, apartment);
  await owner.post('/stock-items', { apartmentId: apartment.id, name: 'Sponges', quantity: 1, minimum: 2 });
  const page = await device({ as: owner, at: 'calendar', ...DESKTOP });
  await expectNoSeriousViolations(page, 'Lucía Ortega');

  await press(page, /^Lucía Ortega/);
  await expectNoSeriousViolations(page, 'Documents');
  await press(page, 'Message');
  await expectNoSeriousViolations(page, 'Templates');
  await press(page, 'Everyday replies');
  await expectNoSeriousViolations(page, 'Everyday replies');
  await press(page, 'Close');

  await getTab(page, 'Tasks').click();
  await press(page, /^Harbour Loft/);
  await expectNoSeriousViolations(page, 'Cancel task');
  await getTab(page, 'Apartments').click();
  await press(page, /Harbour Loft/);
  await expectNoSeriousViolations(page, 'Arrange');
  await getTab(page, 'Shopping').click();
  await expectNoSeriousViolations(page, 'Sponges');
  await getTab(page, 'Team').click();
  await getButton(page, 'Invite').click();
  await expectNoSeriousViolations(page, 'Send invite');

  const { url } = await owner.put(`/bookings/${booking.id}/link`, {});
  await page.goto(url);
  await expectNoSeriousViolations(page, 'Lucía');
});

test('the wide layout works by keyboard alone', async ({ server, device }) => {
  const { owner, apartment } = await newStay(server, { channels: [] });
  await addBooking(server, owner, { apartmentId: apartment.id, guestName: 'Anna Weber', inDays: 10 });
  const page = await device({ as: owner, at: 'calendar', ...DESKTOP });
  const addNoteButton = getButton(page, 'Add note');
  const sheet = page.getByRole('dialog');

  await test.step('Tab starts in the sidebar, with a visible focus ring', async () => {
    await expect(getTab(page, 'Calendar')).toBeVisible();
    await page.keyboard.press('Tab');
    await expect(getTab(page, 'Calendar')).toBeFocused();
    await expect(getTab(page, 'Calendar')).toHaveCSS('outline-style', 'solid');
  });

  await test.step('Space selects a section', async () => {
    await tabTo(page, getTab(page, 'Bookings'));
    await page.keyboard.press('Space');
    await expect(text(page, 'Choose a booking')).toBeVisible();
  });

  await test.step('Enter opens a row, and Tab continues in its detail', async () => {
    await tabTo(page, getButton(page, /^Lucía Ortega/));
    await page.keyboard.press('Enter');
    await expect(addNoteButton).toBeVisible();
    await page.keyboard.press('Tab');
    await expect(page.getByRole('main').locator(':focus')).toBeVisible();
  });

  await test.step('a filled button draws its focus ring above the fill', async () => {
    const messageButton = getButton(page, /^Message$/);
    await tabTo(page, messageButton);
    const ring = await messageButton.evaluate(
      (button) => globalThis.getComputedStyle(button, '::after').boxShadow,
    );
    expect(ring).toContain('inset');
  });

  await test.step('a sheet keeps focus in both directions', async () => {
    await tabTo(page, addNoteButton);
    await page.keyboard.press('Enter');
    await expect(field(page, 'Note')).toBeFocused();
    for (const key of [...Array(6).fill('Tab'), ...Array(6).fill('Shift+Tab')]) {
      await page.keyboard.press(key);
      await expect(sheet.locator(':focus')).toHaveCount(1);
    }
  });

  await test.step('Escape closes the sheet and returns focus to its button', async () => {
    await page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    await expect(addNoteButton).toBeFocused();
  });
});
