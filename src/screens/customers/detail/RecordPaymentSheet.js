import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { recordPayment } from '../../../database/payments';
import { TENDER_MODES } from '../../../domain/tenders';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useToday } from '../../../hooks/useToday';
import { formatMoneyShort, formatPaymentMode } from '../../../localization';
import {
  BottomSheet,
  Button,
  FormChoiceField,
  FormDateField,
  FormFields,
  FormMoneyField,
  FormTextField,
  useToast,
} from '../../../widgets';
import { UpiQrCode } from '../../shared/UpiQrCode';

const describeOutcome = (balancePaise, t) => {
  if (balancePaise === 0) {
    return t('payment.clearsDues');
  }
  return balancePaise > 0
    ? t('payment.leavesDues', { amountPaise: balancePaise })
    : t('payment.leavesAdvance', { amountPaise: -balancePaise });
};

/** Records a payment from `customer`, starting at the whole dues. Open while mounted. */
export const RecordPaymentSheet = ({ customer, onClose }) => {
  const { t } = useTranslation('customers');
  const context = useStoreContext();
  const today = useToday();
  const { showToast } = useToast();
  const { id: customerId, name, duesPaise } = customer;
  const form = useForm({
    defaultValues: {
      amountPaise: duesPaise > 0 ? duesPaise : null,
      mode: 'cash',
      businessDate: today,
      note: null,
    },
  });
  const [save, isSaving] = useFormSubmit(form, async values => {
    await recordPayment(context, { customerId, ...values });
    onClose();
    showToast(t('payment.saved', { name, amountPaise: values.amountPaise }));
  });
  const { amountPaise, mode, businessDate } = form.watch();
  const hasAmount = amountPaise > 0;

  return (
    <BottomSheet
      title={t('payment.title', { name })}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('payment.save')}
          amount={hasAmount ? formatMoneyShort(amountPaise) : undefined}
          isBusy={isSaving}
          onPress={save}
        />
      }
    >
      <FormFields form={form}>
        <FormMoneyField
          name="amountPaise"
          label={t('payment.amount')}
          hint={hasAmount ? describeOutcome(duesPaise - amountPaise, t) : undefined}
          minimum={1}
          isRequired
          selectTextOnFocus
        />
        <FormChoiceField
          name="mode"
          label={t('payment.mode')}
          options={TENDER_MODES.map(value => ({ value, label: formatPaymentMode(value) }))}
        />
        {mode === 'upi' && hasAmount && businessDate === today && (
          <UpiQrCode amountPaise={amountPaise} />
        )}
        <FormDateField name="businessDate" label={t('common:labels.date')} maximumDate={today} />
        <FormTextField
          name="note"
          label={t('common:labels.note')}
          autoCapitalize="sentences"
          onSubmitEditing={save}
        />
      </FormFields>
    </BottomSheet>
  );
};
