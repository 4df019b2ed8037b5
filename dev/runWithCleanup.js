const EXIT_CODES_BY_SIGNAL = { SIGHUP: 129, SIGINT: 130, SIGTERM: 143 };

/**
 * Runs a script's `main(addCleanup)`. The registered callbacks run in reverse order when `main`
 * settles, a signal arrives or an exception is uncaught; then
 * the process exits.
 */
export const runWithCleanup = async main => {
  const callbacks = [];
  const interruptPromise = new Promise((resolve, reject) => {
    for (const [signal, exitCode] of Object.entries(EXIT_CODES_BY_SIGNAL)) {
      process.on(signal, () => resolve(exitCode));
    }
    // For example EPIPE, after the reader of the output has exited.
    process.on('uncaughtException', reject);
  });
  const reportError = error => {
    console.error(error.message);
    return 1;
  };

  const mainPromise = main(callback => callbacks.push(callback));
  const exitCode = await Promise.race([mainPromise, interruptPromise]).catch(reportError);
  while (callbacks.length > 0) {
    await Promise.resolve().then(callbacks.pop()).catch(reportError);
  }
  process.exit(exitCode);
};
