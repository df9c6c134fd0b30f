import { screen } from '@testing-library/react-native';
import { launchAt, launchWithGrant, press, pressRow, see, type } from './support/app';
import { createPhone } from './support/phone';
import { newStay, openStandIn, startSecondServer, stopSecondServer } from './support/server';

test('a failing sender is found from the bell, says why, and is reconnected there', async () => {
  const { email, asOwner, booking, sms } = await newStay({ channels: ['sms'] });
  await sms.revoke();
  await asOwner('POST', '/messages', { bookingId: booking.id, channel: 'sms', body: 'Hola' });
  await launchAt(email, 'inbox');
  await press(/^Attention.*2/);
  await press(/Messages are not going out/);
  await see(/no longer accepts your sign-in details/);

  const { url, accountId, authToken, from } = await openStandIn('sms', `new.${email}`).getCredentials();
  await press('Update');
  await type('API address', url);
  await type('Account ID', accountId);
  await type('Auth token', authToken);
  await type('Sender number or name', from);
  await press('Check and connect');
  await see('Connected');

  await press('Back');
  await press(/Lucía Ortega/);
  await press('Retry');
  await press('Back');
  await see('All clear');
});

describe('on a server with no messenger address', () => {
  afterEach(stopSecondServer);

  test('WhatsApp says that it is not offered', async () => {
    const { url, grant } = await startSecondServer({ MESSENGER_API_URL: '' });
    await launchWithGrant(grant, { ...createPhone(), apiUrl: url, takeOpeningPath: () => '/app/settings' });
    await pressRow(/WhatsApp.*Not offered on this server/);
    await see(/Ask whoever runs your Innlet server/);
    expect(screen.queryByLabelText('Access token')).toBeNull();
  });
});
