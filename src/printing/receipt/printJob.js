// A printer accepts one connection, so another phone's receipt makes it refuse for a few seconds.
const RETRY_DELAYS_MS = [1000, 2500];

const sleep = durationMs => new Promise(resolve => setTimeout(resolve, durationMs));

/** Sends `bytes` through the `printer` service, with retries. Rejects with the last error. */
export const sendPrintJob = async (printer, address, bytes, retryDelaysMs = RETRY_DELAYS_MS) => {
  try {
    await printer.printBytes(address, bytes);
  } catch (error) {
    if (retryDelaysMs.length === 0) {
      throw error;
    }
    await sleep(retryDelaysMs[0]);
    await sendPrintJob(printer, address, bytes, retryDelaysMs.slice(1));
  }
};
