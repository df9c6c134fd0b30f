import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { choose, findByContent, launchAs, press, pressRow, see, type, waitForNoText } from './support/app';
import { createChannelManagerAccount } from './support/server';

async function submitKey({ apiKey, apiSecret }) {
  await type('API key', apiKey);
  await type('API secret', apiSecret);
  await press('Check and connect');
}

const findStayBar = () => screen.findByRole('button', { name: /^Lucía Ortega · / });

test('a new owner connects Smoobu, imports the chosen properties, and ends on the calendar', async () => {
  const { email, account, credentials, stayFields } = await createChannelManagerAccount();
  await account.addProperty({ name: 'Family home' });
  await account.storeBooking(stayFields);
  await launchAs(email);
  await press('Connect Smoobu');
  await submitKey({ ...credentials, apiSecret: 'wrong' });
  await see(/does not accept this key and secret/);
  await submitKey({ ...credentials, apiSecret: ` ${credentials.apiSecret}\n` });

  await choose(/^Family home/, 'Never import');
  await press('Import 1 property');
  await see(/1 of 1 imported · 1 booking/);
  await press('Open the calendar');
  await findStayBar();
  await see(/Get set up/);
  expect(screen.queryByLabelText('Family home')).toBeNull();
});

test('the calendar’s checklist leads to its next step, and can be hidden', async () => {
  await launchAs((await createChannelManagerAccount({ isConnected: true })).email);
  await press(/^Get set up: 1 of 4 done/);
  await press(/^Turn on an automatic message/);
  await see(/Nothing is sent until you add it/);

  await press('Back');
  await press('Hide the checklist');
  await waitForNoText(/Get set up/);
});

test('a refused key shows a banner that leads to the fix, and the missed booking arrives', async () => {
  const { email, account, credentials, stayFields } = await createChannelManagerAccount({
    isConnected: true,
  });
  await launchAs(email);
  const newCredentials = { apiKey: `new-${credentials.apiKey}`, apiSecret: 'new-secret' };
  await account.setCredentials(newCredentials);
  await account.createBooking(stayFields);
  await see(/Smoobu is disconnected/);

  await press('Reconnect');
  await press('Enter a new key');
  await submitKey(newCredentials);
  await see('Connected');
  await press('Back');
  await findStayBar();
  await waitForNoText(/Smoobu is disconnected/);
});

test('a booking for a property that is not imported is found from the bell, and imported', async () => {
  const { email, account, stayFields } = await createChannelManagerAccount({ isConnected: true });
  const { id: propertyId } = await account.addProperty({ name: 'Tile House' });
  await account.createBooking({ ...stayFields, propertyId });
  await launchAs(email);
  await press(/^Attention.*1/);
  await pressRow(/Tile House.*1 booking is not on your calendar yet/);
  await press('Import 2 properties');
  await press('Open the calendar');
  await screen.findByRole('button', { name: /^Lucía Ortega · Tile House · / });
  expect(await findByContent('group', /Lucía Ortega/)).toHaveAccessibleName('Tile House');
});

if (Platform.OS === 'android') {
  test('the back button leaves the key form for the introduction, after asking about a typed key', async () => {
    const { email, credentials } = await createChannelManagerAccount();
    await launchAs(email);
    await press('Connect Smoobu');
    await type('API key', credentials.apiKey);
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));
    await press('Discard');
    await see('Skip, and add apartments by hand');
  });
}
