import { encode } from 'uqr';

const QUIET_ZONE = 4;

const escapeField = (text) => text.replace(/[\\;,:"]/g, '\\$&');

/** The text that makes a phone's camera offer to join the network. */
export function buildWifiPayload({ wifiName, wifiPassword }) {
  const network = `S:${escapeField(wifiName)}`;
  return wifiPassword
    ? `WIFI:T:WPA;${network};P:${escapeField(wifiPassword)};;`
    : `WIFI:T:nopass;${network};;`;
}

/** The QR code as an SVG `path`, to draw dark on a light square of `size` units. Null without a network. */
export function buildWifiQr(apartment) {
  if (!apartment.wifiName) return null;
  const { size, data } = encode(buildWifiPayload(apartment), { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return { size, path: squares.join('') };
}
