import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFontStyles } from '../../hooks/useFontStyles';
import { useStoredFile } from '../../hooks/useStoredFile';
import { renderInvoice } from '../../printing/templates';
import { useServices } from '../../services';
import { colors } from '../../theme';
import { QueryView } from '../../widgets';

/** Shows an `InvoiceModel` with the same HTML as its PDF. Fills its parent, and scrolls. */
export const InvoicePreview = ({ invoice, templateNo, font }) => {
  const { t } = useTranslation('invoices');
  const { HtmlView } = useServices();
  const fontQuery = useFontStyles(font);
  const logoUri = useStoredFile(invoice.seller.logoFileId);
  const fontStyles = fontQuery.data;
  const isLoading = fontQuery.isLoading || logoUri === undefined;
  const html = useMemo(
    () =>
      fontStyles && !isLoading
        ? renderInvoice(invoice, { templateNo, fontStyles, logoUri }).html
        : null,
    [invoice, templateNo, fontStyles, logoUri, isLoading]
  );
  return (
    <QueryView query={{ ...fontQuery, isLoading, data: html }}>
      {() => (
        <HtmlView
          html={html}
          accessibilityLabel={t('documentLabel', { number: invoice.number })}
          style={styles.document}
        />
      )}
    </QueryView>
  );
};

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: colors.background },
});
