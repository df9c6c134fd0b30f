import { screen } from '@testing-library/react-native';
import { launch, press, see, signIn, type } from './support/app';
import { newStay } from './support/server';

test('a host reads a guest’s message and answers with a template in her language', async () => {
  const stay = await newStay({ channels: ['messenger'] });
  await stay.asOwner('POST', '/templates', {
    name: 'Way in',
    bodies: { en: 'Code {door_code}', es: 'Código {door_code}' },
  });
  await launch();
  await signIn(stay.email);
  await press(/^Inbox/, 'tab');
  await stay.guestWrites('messenger', '¿Cómo entro?');
  await press(/¿Cómo entro\?/);

  await press('Channel: WhatsApp');
  await see('This channel is not connected.');
  await press(/WhatsApp/, 'radio');
  await press('Templates');
  await press(/Way in/);
  await press('Send');
  await see('Delivered');
  expect(screen.getByText('Código 4821')).toBeOnTheScreen();
});

test('a message written offline waits, survives a restart, and goes once', async () => {
  const stay = await newStay({ channels: ['sms'] });
  await stay.guestWrites('sms', 'Hola');
  const phone = await launch();
  await signIn(stay.email);
  await press(/^Inbox/, 'tab');
  await press(/Hola/);
  phone.setOnline(false);
  await type('Message', 'Ya voy');
  await press('Send');
  await see('Waiting for connection');

  await screen.unmountAsync();
  await launch(phone);
  await press(/^Inbox/, 'tab');
  await press(/You: Ya voy/);
  await see('Waiting for connection');
  phone.setOnline(true);
  await see('Delivered');
  const { changes } = await stay.asOwner('GET', `/sync/threads/${stay.booking.id}`);
  expect(changes.messages.map(({ body }) => body)).toEqual(['Ya voy', 'Hola']);
});
