import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from '#domain/rules/stays.js';
import {
  choose,
  findBubble,
  findByContent,
  launchAs,
  launchAt,
  press,
  pressRow,
  see,
  setWideWindow,
  type,
  waitForNoText,
} from './support/app';
import { newStay } from './support/server';

async function openInbox(channel, ...written) {
  const stay = await newStay({ channels: [channel] });
  for (const [body, more] of written) await stay.guestWrites(channel, body, more);
  const phone = await launchAs(stay.email);
  await press(/^Inbox/, 'tab');
  return { ...stay, phone };
}

test('the inbox is searched offline, and a conversation is marked handled and unread', async () => {
  const { phone } = await openInbox('sms', ['¿Tenéis cuna?'], ['Gracias']);
  await see('Gracias');
  phone.setOnline(false);
  await type('Search guests and messages', 'TENEIS');
  await see('Tenéis');
  await see(/only the messages on this device/);
  await type('Search guests and messages', 'piscina');
  await see('Nothing matches');
  await press('Clear');

  await press('Needs reply, 1');
  await press(/Gracias/);
  await press('No reply needed');
  await press('Undo');
  await press('More');
  await press(/Mark as handled/);
  await press('More');
  await press(/Mark as unread/);
  await see('Everyone has an answer');
  await press('Show all');
  expect(await screen.findByLabelText('Unread')).toBeOnTheScreen();
});

test('a host takes up the guest’s language, and sends an everyday reply in it', async () => {
  const stay = await openInbox('sms', ['Wir kommen leider erst gegen 22 Uhr an, ist das in Ordnung?']);
  await press(/Wir kommen/);
  await see('This guest writes in German.');
  await press('Switch');
  await waitForNoText('This guest writes in German.');

  await press('Everyday replies');
  await type('Search replies', 'door code');
  await press(/The door code is 4821/);
  await see(/^1 SMS · \d+ characters left/);
  await press('Send');
  await see('Delivered');
  expect(screen.getByText('The door code is 4821.')).toBeOnTheScreen();
  const [sent] = (await stay.asOwner('GET', `/sync/threads/${stay.booking.id}`)).changes.messages;
  expect(sent).toMatchObject({ language: 'de', body: expect.stringMatching(/Türcode.*4821/) });
  await press('Back');
  await see('You: The door code is 4821.');
});

test('a link in a guest’s message opens without its trailing punctuation', async () => {
  const { phone } = await openInbox('messenger', ['Our flight (https://example.org/flight?id=1).']);
  await press(/Our flight/);
  fireEvent.press(await screen.findByRole('link'));
  expect(phone.openPage).toHaveBeenCalledWith('https://example.org/flight?id=1');
});

test('a location opens in the phone’s maps, or is copied', async () => {
  const location = { latitude: 38.7, longitude: -9.14 };
  const { phone } = await openInbox('messenger', ['', { content: { type: 'location', location } }]);
  await press(/Location/);
  await see(/WhatsApp is open for another 2[34] h/);
  await press('Open in maps');
  expect(phone.openMaps).toHaveBeenCalledWith(location);
  await press('Copy location');
  expect(phone.copy).toHaveBeenCalledWith('38.70000, -9.14000');
});

test.each([
  ['manager', 2],
  ['provider', 0],
])('a %s has %i actions on the owner’s failed message', async (role, expectedCount) => {
  const { asOwner, booking, email: ownerEmail } = await newStay();
  const email = `${role}.${ownerEmail}`;
  await asOwner('POST', '/members', {
    email,
    role,
    apartmentIds: [booking.apartmentId],
    canSeeMessages: true,
  });
  // SMS is not connected, so the message fails at once.
  await asOwner('POST', '/messages', { bookingId: booking.id, channel: 'sms', body: 'The key is ready' });
  await launchAs(email);
  await press(/^Inbox/, 'tab');
  await press(/The key is ready/);
  await screen.findByRole('button', { name: 'More' });
  expect(screen.queryAllByRole('button', { name: /^(Retry|Dismiss)$/ })).toHaveLength(expectedCount);
});

test('a wrong link is undone, and the stranger’s conversation removed', async () => {
  const { email, guestWrites } = await newStay({ channels: ['sms'] });
  await guestWrites('sms', 'Cheap loans', { from: '+447700900555' });
  setWideWindow();
  await launchAt(email, 'inbox');
  await press('Unmatched, 1');
  await press(/Cheap loans/);
  await choose('Link', 'Lucía Ortega');
  await see('Every sender has a booking');

  await choose('More', 'Unlink +44 7700 900555');
  await press('Unlink');
  await see('No messages yet');
  await press(/Cheap loans/);
  await choose('More', 'Remove conversation');
  await press('Remove');
  await see('Every sender has a booking');
  await see('Choose a conversation');
});

test('an enquiry becomes a booking that keeps its sender and messages', async () => {
  const { email, guestWrites } = await newStay({ channels: ['messenger'], inDays: 10 });
  await guestWrites('messenger', 'Is it free tonight?', { from: '+447700900555', name: 'Chloé' });
  await launchAt(email, 'inbox');
  await press(/^Chloé/);
  await press('Link');
  await press('Add booking');
  await press('Save');
  await screen.findByHintText('Open booking');
  await findBubble(/Is it free tonight\?/);

  await press('Back');
  await findByContent('button', /Chloé.*Harbour Loft/);
});

test('a first message that is still a draft is listed, and a returning guest is known', async () => {
  const { email, asOwner, booking } = await newStay();
  const { apartmentId, guestName, guestPhone, guestEmail, checkIn, checkOut } = booking;
  const pastDates = { checkIn: addDays(checkIn, -300), checkOut: addDays(checkOut, -300) };
  await asOwner('POST', '/bookings', { apartmentId, guestName, guestPhone, guestEmail, ...pastDates });
  await launchAt(email, 'inbox');
  await see('No conversations yet');
  await choose('Write to a guest', guestName);
  await see(/Stayed with you once before/);
  await type('Message', 'Bienvenida de nuevo');
  await press('Back');
  await pressRow(/Draft: Bienvenida de nuevo/);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Bienvenida de nuevo');
});
