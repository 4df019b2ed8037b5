/** A code that no frame has held for this long has left the camera's view. */
export const REPEAT_TIMEOUT_MS = 1200;

/**
 * Returns `filterNewCodes(payloads, now)`, which passes each payload once per appearance although the
 * camera reports it in every frame.
 */
export const createRepeatFilter = () => {
  const lastSeenTimes = new Map();
  return (payloads, now) =>
    payloads.filter(payload => {
      const isNew = now - (lastSeenTimes.get(payload) ?? -Infinity) > REPEAT_TIMEOUT_MS;
      lastSeenTimes.set(payload, now);
      return isNew;
    });
};
