import dns from 'node:dns/promises';
import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { defineText } from '#domain/locales/texts.js';

/** Its message is written for the host who typed the address. */
export class AddressRefused extends Error {}

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

function spell(host) {
  const bare = host
    .trim()
    .toLowerCase()
    .replace(/^\[|\]$|\.$/g, '');
  return isIP(bare) ? ipaddr.process(bare).toString() : bare;
}

function isPublic(address) {
  const parsed = ipaddr.process(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6));
}

/**
 * Keeps a workspace from pointing the server at its own network. `guard(host)` gives the `address` to connect
 * to (a second look-up could answer differently), the `servername` for TLS, and whether the operator `listed`
 * it, which alone excuses it from TLS.
 */
export function createAddressGuard(allowedPrivateHosts, lookup = dns.lookup) {
  const allowed = new Set(allowedPrivateHosts.map(spell));

  return async function guard(typedHost) {
    const host = spell(typedHost);
    const found = isIP(host) ? [{ address: host }] : await lookup(host, { all: true, order: 'ipv4first' });
    const usable = found
      .map(({ address }) => ({ address, listed: allowed.has(host) || allowed.has(spell(address)) }))
      .find(({ address, listed }) => listed || isPublic(address));
    if (!usable) {
      throw new AddressRefused(
        defineText('This address is on a private network. Ask whoever runs your Innlet server to allow it.'),
      );
    }
    return { ...usable, servername: isIP(host) ? undefined : host };
  };
}
