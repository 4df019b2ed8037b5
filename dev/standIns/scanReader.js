/** Creates a `services.scanReader` that reads `photoText` from every photo. */
export const createScanReader = controls => ({
  readPhoto: async () => controls.getState().photoText,
});
