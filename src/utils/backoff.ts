const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Returns the delay after the given number of consecutive failures: 1 s, 2 s, 4 s, up to 30 s. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
