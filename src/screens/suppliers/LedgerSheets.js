import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SUPPLIER_PAYMENT_MODES, recordSupplierPayment } from '../../database/supplierLedger';
import { saveSupplierReturn } from '../../database/supplierReturns';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useToday } from '../../hooks/useToday';
import { formatMoneyShort } from '../../localization';
import {
  AppText,
  BottomSheet,
  Button,
  FieldRow,
  FormChoiceField,
  FormDateField,
  FormFields,
  FormMoneyField,
  FormTextField,
  useToast,
} from '../../widgets';

/** The amount, date and note of an entry that lowers a supplier's balance. */
const EntrySheet = ({ texts, defaultValues, balancePaise, onSave, onClose, children }) => {
  const { t } = useTranslation('suppliers');
  const today = useToday();
  const { showToast } = useToast();
  const form = useForm({
    defaultValues: { amountPaise: null, businessDate: today, note: null, ...defaultValues },
  });
  const amountPaise = useWatch({ control: form.control, name: 'amountPaise' });
  const excessPaise = amountPaise - Math.max(balancePaise, 0);
  const [save, isSaving] = useFormSubmit(form, async values => {
    await onSave(values);
    onClose();
    showToast(t(texts.savedKey, { amountPaise: values.amountPaise }));
  });
  return (
    <BottomSheet
      title={texts.title}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={texts.save}
          amount={amountPaise > 0 ? formatMoneyShort(amountPaise) : undefined}
          isBusy={isSaving}
          onPress={save}
        />
      }
    >
      <FormFields form={form}>
        <FieldRow>
          <FormMoneyField
            name="amountPaise"
            label={t('common:labels.amount')}
            isRequired
            minimum={1}
          />
          <FormDateField name="businessDate" label={t('common:labels.date')} maximumDate={today} />
        </FieldRow>
        {excessPaise > 0 && (
          <AppText variant="small" color="warning">
            {t('payment.excess', { amountPaise: excessPaise })}
          </AppText>
        )}
        {children}
        <FormTextField name="note" label={t('common:labels.note')} hint={texts.noteHint} />
      </FormFields>
    </BottomSheet>
  );
};

/** Records a payment to `supplier`, by default its whole balance. Open while mounted. */
export const SupplierPaymentSheet = ({ supplier, onClose }) => {
  const { t } = useTranslation('suppliers');
  const context = useStoreContext();
  const { id: supplierId, balancePaise } = supplier;
  return (
    <EntrySheet
      texts={{
        title: t('payment.title', { name: supplier.name }),
        save: t('payment.save'),
        savedKey: 'suppliers:payment.saved',
        noteHint: t('payment.noteHint'),
      }}
      defaultValues={{ amountPaise: balancePaise > 0 ? balancePaise : null, mode: null }}
      balancePaise={balancePaise}
      onSave={values => recordSupplierPayment(context, { supplierId, ...values })}
      onClose={onClose}
    >
      <FormChoiceField
        name="mode"
        label={t('payment.mode')}
        isRequired
        options={SUPPLIER_PAYMENT_MODES.map(value => ({
          value,
          label: t(`payment.modes.${value}`),
        }))}
      />
    </EntrySheet>
  );
};

/** Records a credit note from `supplier` that returns no goods. Open while mounted. */
export const SupplierCreditSheet = ({ supplier, onClose }) => {
  const { t } = useTranslation('suppliers');
  const context = useStoreContext();
  return (
    <EntrySheet
      texts={{
        title: t('credit.action'),
        save: t('credit.save'),
        savedKey: 'suppliers:credit.saved',
        noteHint: t('credit.noteHint'),
      }}
      balancePaise={supplier.balancePaise}
      onSave={({ amountPaise: totalPaise, ...fields }) =>
        saveSupplierReturn(context, { supplierId: supplier.id, totalPaise, ...fields })
      }
      onClose={onClose}
    >
      <AppText variant="small" color="secondaryText">
        {t('credit.hint')}
      </AppText>
    </EntrySheet>
  );
};
