import { DESKTOP, expect, field, press, test, text } from '../support/browser.js';
import { getCalendarRow, getStayButton, getStayLabel, getTimeline } from '../support/calendar.js';
import { centreOf, slide } from '../support/gestures.js';
import { addApartment, addBooking, newOwner, newStay } from '../support/workspace.js';

// A Friday. Lisbon's clocks go back in the night of 30 to 31 October.
test.use({ startsAt: '2027-10-29T09:00:00Z' });

const getDayHeading = (page, dayOfMonth) => getTimeline(page).getByText(String(dayOfMonth), { exact: true });
const getApartmentName = (page, name) => getTimeline(page).getByRole('button', { name, exact: true });

async function createOwnerWithApartments(server, apartmentCount) {
  const owner = await newOwner(server);
  await Promise.all(
    Array.from({ length: apartmentCount }, (_, index) => addApartment(owner, { name: `Flat ${index + 1}` })),
  );
  return owner;
}

test('acceptance check 1: a new apartment appears on the calendar with an empty row', async ({
  server,
  device,
}) => {
  const page = await device({ as: await newOwner(server), at: 'calendar' });
  await press(page, 'Add apartment');
  await field(page, 'Name').fill('Harbour Loft');
  await press(page, 'Save');

  await expect(getApartmentName(page, 'Harbour Loft')).toBeInViewport();
  await expect(getCalendarRow(page, 'Harbour Loft')).toBeEmpty();
  await expect(getDayHeading(page, 29)).toBeInViewport();
});

for (const timezoneId of ['Europe/Lisbon', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`a one-night stay across a clock change is one night wide on a phone in ${timezoneId}`, async ({
    server,
    device,
  }) => {
    const { owner } = await newStay(server, { channels: [], checkIn: '2027-10-30', checkOut: '2027-10-31' });
    const page = await device({ as: owner, timezoneId });

    const bar = await getStayButton(page, 'Lucía Ortega').boundingBox();
    expect(bar.x).toBeCloseTo((await centreOf(getDayHeading(page, 30))).x, 0);
    expect(bar.x + bar.width).toBeCloseTo((await centreOf(getDayHeading(page, 31))).x, 0);
  });
}

test('a guest’s name stays inside the viewport while its bar crosses either edge', async ({
  server,
  device,
}) => {
  const { owner } = await newStay(server, { channels: [], checkIn: '2027-11-01', checkOut: '2027-11-12' });
  const page = await device({ as: owner });
  const label = getStayLabel(page, 'Lucía Ortega');
  await expect(label).toBeInViewport({ ratio: 1 });

  await getTimeline(page).evaluate((element) => element.scrollBy(400, 0));
  await expect(getDayHeading(page, 8)).toBeInViewport();
  await expect(label).toBeInViewport({ ratio: 1 });
});

test('names stay pinned during a swipe, and Today scrolls back', async ({ server, device }) => {
  const page = await device({ as: await createOwnerWithApartments(server, 8) });
  await expect(getDayHeading(page, 29)).toBeInViewport();
  await slide(page, [
    { x: 370, y: 600 },
    { x: 110, y: 600 },
  ]);
  await expect(getDayHeading(page, 29)).not.toBeInViewport();
  await expect(getApartmentName(page, 'Flat 1')).toBeInViewport();

  await press(page, 'Today');
  await expect(getDayHeading(page, 29)).toBeInViewport();
});

test('the keyboard and the wheel scroll under the pinned dates, and distant rows are not rendered', async ({
  server,
  device,
}) => {
  const page = await device({ as: await createOwnerWithApartments(server, 40), ...DESKTOP });
  await getTimeline(page).press('End');
  await expect(getApartmentName(page, 'Flat 40')).toBeInViewport({ ratio: 1 });
  await expect(getDayHeading(page, 12)).toBeInViewport();
  await expect(getCalendarRow(page, 'Flat 1')).toHaveCount(0);

  await getTimeline(page).hover();
  await page.mouse.wheel(0, -5000);
  await expect(getApartmentName(page, 'Flat 1')).toBeInViewport();
});

test('a jump to last year fetches its stays from the server', async ({ server, device }) => {
  const { owner, apartment } = await newStay(server, { channels: [] });
  await addBooking(server, owner, {
    apartmentId: apartment.id,
    guestName: 'Anna Weber',
    checkIn: '2026-03-10',
    checkOut: '2026-03-13',
  });
  const page = await device({ as: owner });
  await press(page, /go to a date/);
  await field(page, 'Date').fill('2026-03-10');
  await press(page, 'Show this date');

  await expect(getStayButton(page, 'Anna Weber')).toBeInViewport();
  await expect(text(page, 'Loading older bookings…')).toHaveCount(0);
});
