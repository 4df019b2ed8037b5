/** A code that no frame has held for this long has left the camera's view. */
export const SHOWING_TIMEOUT_MS = 1200;

/**
 * Returns `filterNewCodes(payloads, now)`, which passes each payload once per showing although the
 * camera reports it in every frame.
 */
export const createShowingFilter = () => {
  const lastSeenTimes = new Map();
  return (payloads, now) =>
    payloads.filter(payload => {
      const isNew = now - (lastSeenTimes.get(payload) ?? -Infinity) > SHOWING_TIMEOUT_MS;
      lastSeenTimes.set(payload, now);
      return isNew;
    });
};
