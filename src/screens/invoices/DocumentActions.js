import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePrinter } from '../../hooks/usePrinter';
import { useSharePdf } from '../../hooks/useSharePdf';
import { buildInvoiceReceipt } from '../../printing/receipt/invoiceReceipt';
import { selectSettings } from '../../slices/settings';
import { Button, FieldRow, useIsSheetOpen, useToast } from '../../widgets';
import { PrintFailureSheet } from './PrintFailureSheet';

/** Print and Share PDF for an `InvoiceModel`. Prints by itself after a save, if the user chose so. */
export const DocumentActions = ({ invoice, isJustSaved }) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { isPrintOnSave } = useSelector(selectSettings);
  const { shareInvoicePdf, isSharing } = useSharePdf();
  const [printError, setPrintError] = useState(null);
  const isSheetOpen = useIsSheetOpen();

  const sharePdf = async () => {
    await shareInvoicePdf(invoice);
    setPrintError(null);
  };

  // Retries take seconds, by which time the counter may be on the next bill. A menu or the
  // share sheet may also be open by then, and iOS does not present a second modal beside it.
  const reportPrintError = error => {
    const isCovered = isSharing || (isSheetOpen && !printError);
    if (navigation.isFocused() && !isCovered) {
      setPrintError(error);
    } else {
      showToast(t('printer.notPrinted', { number: invoice.number }), {
        tone: 'danger',
        actionLabel: t('sharePdf'),
        onAction: sharePdf,
      });
    }
  };
  const { printReceipt, isPrinting } = usePrinter({ onError: reportPrintError });

  const print = () => {
    setPrintError(null);
    printReceipt(buildInvoiceReceipt(invoice));
  };

  const isAutomaticPrintDue = useRef(isJustSaved && isPrintOnSave);
  useEffect(() => {
    if (isAutomaticPrintDue.current) {
      isAutomaticPrintDue.current = false;
      printReceipt(buildInvoiceReceipt(invoice));
    }
  }, [invoice, printReceipt]);

  return (
    <>
      <FieldRow>
        <Button
          variant="outline"
          icon="printer-outline"
          label={t('common:actions.print')}
          isBusy={isPrinting}
          onPress={print}
        />
        <Button
          variant="outline"
          icon="share-variant-outline"
          label={t('sharePdf')}
          isBusy={isSharing}
          onPress={sharePdf}
        />
      </FieldRow>
      {printError && (
        <PrintFailureSheet
          error={printError}
          isSharing={isSharing}
          onShare={sharePdf}
          onRetry={print}
          onClose={() => setPrintError(null)}
        />
      )}
    </>
  );
};
