const BASE_DELAY_MS = 1_000;

/** Doubles the delay for each failure, up to `maxDelayMs`, and subtracts up to half as jitter. */
export function calculateBackoffMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return Math.round(delayMs * (1 - Math.random() / 2));
}
