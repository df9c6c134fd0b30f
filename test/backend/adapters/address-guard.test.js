import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AddressRefused, createAddressGuard } from '../../../backend/adapters/address-guard.js';

// The guard only judges addresses. With this look-up, nothing here touches the network.
const resolvingTo =
  (...addresses) =>
  async () =>
    addresses.map((address) => ({ address }));

test('private addresses are refused, typed or behind a name', async () => {
  const ipv4 = ['127.0.0.1', '0.0.0.0', '10.1.2.3', '172.16.0.1', '192.168.1.1', '169.254.1.1', '100.64.0.1'];
  const ipv6 = [
    '::1',
    '::',
    'fd00::1',
    'fe80::1',
    '::ffff:10.1.2.3',
    '::7f00:1',
    '64:ff9b::a01:203',
    '2002:a01:203::',
  ];
  for (const address of [...ipv4, ...ipv6]) {
    const guard = createAddressGuard([], resolvingTo(address));
    await assert.rejects(guard(address), AddressRefused, address);
    await assert.rejects(guard('gateway.example'), AddressRefused, address);
  }
});

test('of a name’s addresses, only a public one is handed out', async () => {
  const guard = createAddressGuard([], resolvingTo('10.1.2.3', '11.1.2.3'));
  assert.deepEqual(await guard('Gateway.Example.'), {
    address: '11.1.2.3',
    listed: false,
    servername: 'gateway.example',
  });
});

test('the operator can list a name or an address, however it is spelt', async () => {
  const guard = createAddressGuard([' Mail.LAN', '0:0:0:0:0:0:0:1'], resolvingTo('10.1.2.3'));
  assert.equal((await guard('mail.lan')).listed, true);
  assert.equal((await guard('[::1]')).listed, true);
  await assert.rejects(guard('other.lan'), AddressRefused);
});
