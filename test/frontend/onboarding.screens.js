import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { launchAs, press, see, type } from './support/app';
import { createChannelManagerAccount } from './support/server';

test('a new owner connects Smoobu, imports, and dismisses the checklist on the calendar', async () => {
  const { email, apiKey, apiSecret } = await createChannelManagerAccount();
  await launchAs(email);
  await press('Connect Smoobu');
  await type('API key', apiKey);
  await type('API secret', ` ${apiSecret}\n`);
  await press('Check and connect');
  await press('Import 1 property');
  await press('Open the calendar');
  await see('Lucía Ortega');

  await press('Hide the checklist');
  await waitFor(() => expect(screen.queryAllByText(/Get set up/).length).toBe(0));
});

if (Platform.OS === 'android') {
  test('the back button leaves the key form for the introduction, after asking about a typed key', async () => {
    const { email, apiKey } = await createChannelManagerAccount();
    await launchAs(email);
    await press('Connect Smoobu');
    await type('API key', apiKey);
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));
    await press('Discard');
    await see('Skip, and add apartments by hand');
  });
}
