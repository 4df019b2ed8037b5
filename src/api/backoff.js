const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns an exponential delay with jitter, so that devices do not all retry at once. */
export const getBackoffDelay = failureCount =>
  Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * (0.5 + Math.random() / 2);
