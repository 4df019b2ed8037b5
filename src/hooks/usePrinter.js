import { useSelector } from 'react-redux';

import { RuleError } from '../domain/errors';
import { encodeReceipt } from '../printing/receipt/escPos';
import { sendPrintJob } from '../printing/receipt/printJob';
import { useServices } from '../services';
import { selectSettings } from '../slices/settings';
import { useAsyncAction } from './useAsyncAction';

/**
 * `printReceipt(blocks)` prints on this device's thermal printer and resolves to true. On failure
 * `onError` gets a `RuleError` that names the cause; without `onError` it is shown as a toast.
 */
export const usePrinter = ({ onError } = {}) => {
  const services = useServices();
  const { printer, paperWidthMm } = useSelector(selectSettings);

  const [printReceipt, isPrinting] = useAsyncAction(
    async blocks => {
      if (!printer) {
        throw new RuleError('invoices:printer.unpaired');
      }
      if ((await services.permissions.requestPermission('bluetooth')) !== 'granted') {
        throw new RuleError('invoices:printer.permissionDenied');
      }
      const bytes = encodeReceipt(blocks, paperWidthMm);
      try {
        await sendPrintJob(services.printer, printer.address, bytes);
      } catch (error) {
        throw new RuleError('invoices:printer.unreachable', {
          name: printer.name,
          cause: error.message,
        });
      }
      return true;
    },
    { onError }
  );

  return { printReceipt, isPrinting };
};
