import { screen, waitFor } from '@testing-library/react-native';
import {
  choose,
  getText,
  launch,
  launchAt,
  press,
  pressRow,
  relaunchAt,
  see,
  setWideWindow,
  signIn,
  type,
  waitForNoText,
} from './support/app';
import { createPhone } from './support/phone';
import { createClient, newStay } from './support/server';

test('an invite says what the provider will see, and waits until they sign in', async () => {
  const stay = await newStay();
  const email = `ines.${stay.email}`;
  setWideWindow();
  await launchAt(stay.email, 'team');
  await press('Invite');
  await type('Email', email);
  await type('Name', 'Inês Costa');
  await choose('Apartments', 'Harbour Loft');
  await press('Done');
  await see(/door codes of Harbour Loft\. They see no bookings/);
  await press('Send invite');
  await see(/Waiting to join/);

  await createClient(email);
  await waitForNoText(/Waiting to join/);
});

/** Opens the page of a provider who has joined, as the owner. */
async function openProvider() {
  const { email, asOwner, inviteMember } = await newStay();
  const provider = await inviteMember({ displayName: 'Inês Costa' });
  const asProvider = await createClient(provider.email);
  await asProvider('GET', '/sync');
  await launchAt(email, 'team');
  await press(/^Inês Costa/);
  return { asProvider, getSaved: () => asOwner('GET', `/members/${provider.id}`) };
}

test('a host gives a provider a permission', async () => {
  const { getSaved } = await openProvider();
  await press('Edit');
  await press('Messages', 'switch');
  await press('Save');
  await waitFor(async () => expect((await getSaved()).canSeeMessages).toBe(true));
});

test('revoking a provider leads to changing the door codes that they saw', async () => {
  const { asProvider } = await openProvider();
  await press('Revoke access');
  await press('Revoke access');
  await pressRow(/Harbour Loft.*4821/);
  await type('Door code', '9055');
  await press('Save');
  await see(/has seen none of today’s door codes/);
  await expect(asProvider('GET', '/sync')).rejects.toMatchObject({ response: { status: 401 } });
});

test('an invited provider’s open app follows a new permission and a revocation', async () => {
  const { asOwner, inviteMember } = await newStay();
  const provider = await inviteMember();
  await launch({ ...createPhone(), takeOpeningPath: () => '/app/apartments' });
  await signIn(provider.email);
  await see('Harbour Loft');

  await asOwner('PATCH', `/members/${provider.id}`, { canSeeMessages: true });
  await screen.findByRole('tab', { name: /Inbox/ });

  await asOwner('POST', `/members/${provider.id}/revoke`, {});
  await see('Email me a code');
  await see(/your access has ended/i);
});

test('taking away a permission clears its data from the open app and the stored cache', async () => {
  const { asOwner, booking, inviteMember } = await newStay({ channels: ['sms'] });
  await asOwner('POST', '/messages', {
    bookingId: booking.id,
    channel: 'sms',
    body: 'The key is under the mat',
  });
  const provider = await inviteMember({
    canSeeGuestContact: true,
    canSeeDocuments: true,
    canSeeMessages: true,
  });
  const restrictedValues = [booking.guestEmail, booking.guestPhone, 'The key is under the mat'];
  const { cache } = await launchAt(provider.email, `bookings/${booking.id}`);
  const readCache = async () => (await cache.read(await cache.keys())).join();
  await see(booking.guestEmail);
  for (const value of restrictedValues) await waitFor(async () => expect(await readCache()).toContain(value));

  await asOwner('PATCH', `/members/${provider.id}`, { canSeeGuestContact: false, canSeeMessages: false });

  for (const value of restrictedValues) {
    await waitFor(() => expect(getText(screen.root)).not.toContain(value));
    await waitFor(async () => expect(await readCache()).not.toContain(value));
  }
  await see(booking.guestName);
});

test('an invite to a second workspace is joined from the bell, and survives a restart', async () => {
  const [first, second] = [await newStay(), await newStay()];
  const { email } = await first.inviteMember();
  const phone = await launchAt(email, 'attention');
  await see('All clear');
  await second.asOwner('PATCH', `/workspaces/${second.apartment.workspaceId}`, { name: 'Sintra Cottages' });
  await second.asOwner('PATCH', `/apartments/${second.apartment.id}`, { name: 'Fern Cottage' });
  await second.inviteMember({ email });
  await relaunchAt(phone, 'attention');

  await press(/^Sintra Cottages/);
  await pressRow(/Sintra Cottages.*Invited/);
  await press(/^Join/);
  await see('You are now in Sintra Cottages');
  await relaunchAt(phone, 'apartments');
  await see('Fern Cottage');
});
