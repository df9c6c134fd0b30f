import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `condition` until it returns a truthy value, and returns that value. */
export async function waitUntil(condition, timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`waitUntil timed out after ${timeoutMs} ms; condition: ${condition}`);
}
