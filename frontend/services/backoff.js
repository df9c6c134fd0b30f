const MIN_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Runs `retry` after a delay that starts at random and doubles, so that devices don't all return at once. */
export function createBackoff(retry) {
  let delayMs = 0;
  let timer;
  return {
    scheduleRetry() {
      delayMs = Math.min(delayMs * 2 || MIN_DELAY_MS * (1 + Math.random()), MAX_DELAY_MS);
      clearTimeout(timer);
      timer = setTimeout(retry, delayMs);
    },
    reset() {
      delayMs = 0;
      clearTimeout(timer);
    },
  };
}
