import { useTranslation } from 'react-i18next';

import { isInvoicePrefix, isUpiId, MAX_INVOICE_PREFIX_LENGTH } from '../../domain/storeSettings';
import { FormFields, FormTextField } from '../../widgets';

export const INVOICE_DETAIL_FIELD_NAMES = ['upiId', 'invoicePrefix', 'footerText'];

/** The UPI ID, bill number prefix and footer of new invoices. */
export const InvoiceDetailFields = ({ form }) => {
  const { t } = useTranslation('settings');
  return (
    <FormFields form={form}>
      <FormTextField
        name="upiId"
        kind="plain"
        keyboardType="email-address"
        label={t('invoice.upiId')}
        hint={t('invoice.upiIdHint')}
        validate={upiId => (!upiId || isUpiId(upiId) ? undefined : t('invoice.upiIdError'))}
      />
      <FormTextField
        name="invoicePrefix"
        kind="code"
        isRequired
        maxLength={MAX_INVOICE_PREFIX_LENGTH}
        label={t('invoice.prefix')}
        hint={t('invoice.prefixHint')}
        validate={prefix => (isInvoicePrefix(prefix) ? undefined : t('invoice.prefixError'))}
      />
      <FormTextField
        name="footerText"
        kind="note"
        label={t('invoice.footer')}
        hint={t('invoice.footerHint')}
      />
    </FormFields>
  );
};
