import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addDays, getDateInZone } from '#domain/rules/stays.js';
import { PHONE_WIDTHS } from '@/components/calendar/geometry';
import { formatDate } from '@/locales/format';
import { launchAs, press, see, type } from './support/app';
import { newStay } from './support/server';

const TIME_ZONE = 'Europe/Lisbon';

const getDate = (inDays) => addDays(getDateInZone(TIME_ZONE, Date.now()), inDays);

/** Signs in to a workspace where Lucía arrives today, with `otherStays` of three nights in the same apartment. */
async function openCalendar(...otherStays) {
  const stay = await newStay({ channels: [], checkIn: getDate(0), checkOut: getDate(4) });
  for (const { inDays, ...fields } of otherStays) {
    const dates = { checkIn: getDate(inDays), checkOut: getDate(inDays + 3) };
    await stay.asOwner('POST', '/bookings', { apartmentId: stay.booking.apartmentId, ...dates, ...fields });
  }
  await stay.asOwner('PATCH', `/workspaces/${stay.booking.workspaceId}`, { timeZone: TIME_ZONE });
  await launchAs(stay.email);
  await screen.findByRole('button', { name: /^Lucía Ortega · / });
  return stay;
}

const queryButton = (name) => screen.queryByRole('button', { name });

test('a distant stay is rendered once the days are scrolled to it', async () => {
  await openCalendar({ guestName: 'Anna Weber', inDays: 90 });
  expect(queryButton(/^Anna Weber/)).toBeNull();

  const scroller = screen.getByTestId('timeline-days');
  const x = scroller.props.contentOffset.x + 90 * PHONE_WIDTHS.dayWidth;
  await fireEventAsync.scroll(scroller, { nativeEvent: { contentOffset: { x, y: 0 } } });
  await see('Anna Weber');
  expect(queryButton(/^Lucía Ortega/)).toBeNull();
});

test('a free day starts a booking for that night', async () => {
  const { asOwner } = await openCalendar();
  await press(`Book ${formatDate(getDate(4))} at Harbour Loft`);
  await type('Name', 'Beatriz Nunes');
  await press('Save');
  await screen.findByRole('button', { name: 'Message' });

  const { changes } = await asOwner('GET', '/bookings?q=Beatriz');
  expect(changes.bookings).toMatchObject([{ checkIn: getDate(4), checkOut: getDate(5) }]);
});

test('a double booking is labelled on the calendar and listed under the bell', async () => {
  await openCalendar({ guestName: 'Anna Weber', inDays: 2 });
  expect(queryButton(/^Anna Weber · .* · Double booking$/)).not.toBeNull();
  await press(/^Attention/);
  await see('Lucía Ortega and Anna Weber');
});

test('an arrival shows its apartment as clean once the clean is done', async () => {
  const { asOwner } = await openCalendar({ guestName: 'Anna Weber', inDays: -3 });
  await press('Arrivals · 1 · 1 not ready');
  await see('Not clean yet');

  const { changes } = await asOwner('GET', '/sync');
  const clean = changes.tasks.find(({ dueAt }) => dueAt.startsWith(getDate(0)));
  await asOwner('PATCH', `/tasks/${clean.id}`, { status: 'done' });
  await see('Clean');
});

test('two cleans on one day share a full-width target that offers both', async () => {
  const { apartment, asOwner } = await openCalendar();
  for (const title of ['Oven', 'Windows']) {
    await asOwner('POST', '/tasks', { apartmentId: apartment.id, title, dueAt: `${getDate(1)}T11:00:00Z` });
  }
  const name = `Cleans · Harbour Loft · ${formatDate(getDate(1))} · To do · To do`;
  expect(await screen.findByRole('button', { name })).toHaveStyle({ width: 44, height: 44 });

  await press(name);
  await see('Oven');
  await press(/Windows/);
  await see(`Cleaning · ${formatDate(getDate(1))}`);
  await see('Windows');
  expect(screen.queryByText('Oven')).toBeNull();
});

test('the bookings list is filtered by source', async () => {
  await openCalendar({ guestName: 'Anna Weber', inDays: 90, source: 'platformB' });
  await press('Bookings');
  await see('arrives today');
  await press('Source');
  await press('Booking.com', 'radio');
  await waitFor(() => expect(queryButton(/Lucía Ortega/)).toBeNull());
  await see('Anna Weber');
});

test('the bookings list finds a stay that only the server has', async () => {
  await openCalendar({ guestName: 'Jörg Weiß', inDays: -400 });
  await press('Bookings');
  await type('Search guests and apartments', 'weiss');
  await see('Jörg Weiß');
});
