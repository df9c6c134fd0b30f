import { setTimeout as pause } from 'node:timers/promises';

/** Waits until `look` gives something, and gives that. */
export async function eventually(look, timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const found = await look();
    if (found) return found;
    await pause(10);
  }
  throw new Error(`Never happened: ${look}`);
}
