/** Creates a `services.printer` that appends each job to `printJobs`. */
export const createPrinter = controls => ({
  listPrinters: async () => controls.getState().printers,
  async printBytes(address, bytes) {
    const { printers, isPrinterReachable } = controls.getState();
    if (!isPrinterReachable || !printers.some(printer => printer.address === address)) {
      throw new Error(`Printer at address ${address} is unreachable`);
    }
    controls.append('printJobs', { address, bytes: Array.from(bytes) });
  },
});
