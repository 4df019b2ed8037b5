const EXIT_CODES_BY_SIGNAL = { SIGHUP: 129, SIGINT: 130, SIGTERM: 143 };

/**
 * Runs a script's `main(addCleanup)`. The registered callbacks run in reverse order when `main`
 * settles or a signal arrives; then the process exits.
 */
export const runWithCleanup = async main => {
  const callbacks = [];
  const signalPromise = new Promise(resolve => {
    for (const [signal, exitCode] of Object.entries(EXIT_CODES_BY_SIGNAL)) {
      process.on(signal, () => resolve(exitCode));
    }
  });
  const reportError = error => {
    console.error(error.message);
    return 1;
  };

  const mainPromise = main(callback => callbacks.push(callback));
  const exitCode = await Promise.race([mainPromise, signalPromise]).catch(reportError);
  while (callbacks.length > 0) {
    await Promise.resolve().then(callbacks.pop()).catch(reportError);
  }
  process.exit(exitCode);
};
