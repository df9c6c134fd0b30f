const FIRST_MS = 500;
const LONGEST_MS = 15_000;

/** Runs `retry` after a delay that starts at random and doubles, so that devices don't all return at once. */
export function createBackoff(retry) {
  let delay = 0;
  let timer;
  return {
    later() {
      delay = Math.min(delay * 2 || FIRST_MS * (1 + Math.random()), LONGEST_MS);
      clearTimeout(timer);
      timer = setTimeout(retry, delay);
    },
    reset() {
      delay = 0;
      clearTimeout(timer);
    },
  };
}
