import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchAs, press, see, type } from './support/app';
import { newStay } from './support/server';

const gone = (words) => waitFor(() => expect(screen.queryAllByText(words).length).toBe(0));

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
  await gone('This guest writes in German.');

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
