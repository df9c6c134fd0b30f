import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { launch, press, see, signIn, type } from './support/app';
import { newStay } from './support/server';

test('a request for access keeps what was typed beside its errors, and leads to the pending screen', async () => {
  await launch();
  await press('Request access');
  await type('Your name', 'Ana');
  await type('Number of apartments', 'many');
  await press('Send request');
  await see('Enter a whole number from 1 to 10000.');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ana');

  await type('Business name', 'Casa Ana');
  const email = `${randomUUID()}@example.com`;
  await type('Email', email);
  await type('Number of apartments', '4');
  await press('Send request');
  await see('Waiting for approval');
  await see(email);
});

test('signing out leaves no record and no token on the phone', async () => {
  const { email } = await newStay();
  const phone = await launch();
  await signIn(email);
  await press('Menu');
  await press('Settings');
  await waitFor(async () => expect(await phone.cache.keys()).not.toEqual([]));
  await press('Sign out');
  await see('Sign out?');
  await press('Sign out');
  await see('Email me a code');
  await waitFor(async () =>
    expect([await phone.cache.keys(), await phone.keychain.read()]).toEqual([[], null]),
  );
});
