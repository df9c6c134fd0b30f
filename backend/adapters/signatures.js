import { timingSafeEqual } from 'node:crypto';

export function sameSignature(expected, given) {
  const [ours, theirs] = [Buffer.from(expected), Buffer.from(String(given))];
  return ours.length === theirs.length && timingSafeEqual(ours, theirs);
}
