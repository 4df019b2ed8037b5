import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSharePdf } from '../../hooks/useSharePdf';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { buildInvoiceModel } from '../../printing/invoice/invoiceModel';
import { createSampleBill } from '../../printing/invoice/sampleBill';
import { useServices } from '../../services';
import { Button, FieldRow, Screen, ScrollBody, SegmentedControl } from '../../widgets';
import { InvoicePreview } from '../invoices/InvoicePreview';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';
import { InvoiceDesignPicker } from './InvoiceDesignPicker';
import { INVOICE_DETAIL_FIELD_NAMES, InvoiceDetailFields } from './InvoiceDetailFields';
import { useStoreProfileForm } from './useStoreProfileForm';

const FIELD_NAMES = ['templateNo', 'font', ...INVOICE_DETAIL_FIELD_NAMES];

const useSampleInvoice = ({ invoicePrefix, footerText }) => {
  const { clock } = useServices();
  const store = useStoreProfile();
  return useMemo(
    () =>
      buildInvoiceModel(
        createSampleBill(
          { ...store, invoicePrefix: invoicePrefix ?? store.invoicePrefix, footerText },
          clock.now()
        )
      ),
    [store, invoicePrefix, footerText, clock]
  );
};

const InvoiceSettingsForm = () => {
  const { t } = useTranslation('settings');
  const [tab, setTab] = useState('design');
  const { form, save, isSaving } = useStoreProfileForm(FIELD_NAMES);
  const values = useWatch({ control: form.control });
  const sampleInvoice = useSampleInvoice(values);
  const { shareInvoicePdf, isSharing } = useSharePdf();

  const saveAndRevealErrors = async () => {
    await save();
    if (INVOICE_DETAIL_FIELD_NAMES.some(name => form.getFieldState(name).invalid)) {
      setTab('details');
    }
  };

  const toolbar = (
    <>
      <SegmentedControl
        value={tab}
        onChange={setTab}
        options={[
          { value: 'design', label: t('invoice.design') },
          { value: 'details', label: t('invoice.details') },
        ]}
      />
      {tab === 'design' && <InvoiceDesignPicker form={form} />}
    </>
  );
  const footer = (
    <FieldRow>
      <Button
        variant="outline"
        icon="share-variant-outline"
        label={t('invoice.shareSample')}
        isBusy={isSharing}
        onPress={() => shareInvoicePdf(sampleInvoice, values)}
      />
      <Button label={t('common:actions.save')} isBusy={isSaving} onPress={saveAndRevealErrors} />
    </FieldRow>
  );

  return (
    <Screen title={t('invoice.title')} toolbar={toolbar} footer={footer}>
      {tab === 'design' && (
        <InvoicePreview invoice={sampleInvoice} templateNo={values.templateNo} font={values.font} />
      )}
      {/* The fields stay mounted, so that Save validates them from either tab. */}
      <View style={tab === 'details' ? styles.details : styles.hidden}>
        <ScrollBody>
          <InvoiceDetailFields form={form} />
        </ScrollBody>
      </View>
    </Screen>
  );
};

/** The template and font with a live preview, and the details that new invoices carry. */
export const InvoiceSettingsScreen = () => {
  const { t } = useTranslation('settings');
  return (
    <OwnerOnlyScreen title={t('invoice.title')}>
      <InvoiceSettingsForm />
    </OwnerOnlyScreen>
  );
};

const styles = StyleSheet.create({
  details: { flex: 1 },
  hidden: { display: 'none' },
});
