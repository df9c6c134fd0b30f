import { setTimeout as sleep } from 'node:timers/promises';

const FIRST_INTERVAL_MS = 10;
const MAX_INTERVAL_MS = 150;
const BACKOFF_FACTOR = 1.5;

/** Polls `condition` until it returns a truthy value, and returns that value. */
export async function waitUntil(condition, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  let intervalMs = FIRST_INTERVAL_MS;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) return result;
    await sleep(intervalMs);
    intervalMs = Math.min(intervalMs * BACKOFF_FACTOR, MAX_INTERVAL_MS);
  }
  throw new Error(`waitUntil timed out after ${timeoutMs} ms; condition: ${condition}`);
}
