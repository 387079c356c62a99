const INITIAL_DELAY_MS = 2_000;
const MAXIMUM_DELAY_MS = 120_000;

/** Doubles with each failure, with jitter so that phones do not retry together after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAXIMUM_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.75 + Math.random() * 0.25);
}
