import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { cancelBill, previewCancellation } from '../../database/billCancellation';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { formatMoneyShort } from '../../localization';
import {
  AppText,
  Banner,
  BottomSheet,
  Button,
  FieldRow,
  FormFields,
  FormTextField,
  ValueRow,
  useToast,
} from '../../widgets';

/** States what cancelling `bill` reverses, takes a reason and cancels it. Open while mounted. */
export const CancelBillSheet = ({ bill, onClose }) => {
  const { t } = useTranslation('billing');
  const context = useStoreContext();
  const { showToast } = useToast();
  const { data: preview } = useLiveQuery(
    database => previewCancellation(database, { billId: bill.id }),
    [bill.id]
  );
  const form = useForm({ defaultValues: { reason: null } });
  const [submit, isSubmitting] = useFormSubmit(form, async ({ reason }) => {
    await cancelBill(context, { billId: bill.id, reason });
    onClose();
    showToast(t('cancellation.done', { number: bill.number }));
  });
  const { refundPaise = 0, duesDeltaPaise = 0 } = preview ?? {};
  const isRefused = refundPaise < 0;

  return (
    <BottomSheet
      title={t('cancellation.title', { number: bill.number })}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <FieldRow>
          <Button variant="outline" label={t('cancellation.keep')} onPress={onClose} />
          <Button
            variant="danger"
            label={t('cancellation.confirm')}
            isDisabled={isRefused}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </FieldRow>
      }
    >
      {isRefused ? (
        <Banner tone="danger" message={t('errors.refundedAbovePaid')} />
      ) : (
        <>
          <AppText color="secondaryText">{t('cancellation.message')}</AppText>
          {duesDeltaPaise !== 0 && (
            <ValueRow
              label={t(duesDeltaPaise < 0 ? 'cancellation.duesCleared' : 'cancellation.duesAdded')}
              value={formatMoneyShort(Math.abs(duesDeltaPaise))}
            />
          )}
          {refundPaise > 0 && (
            <ValueRow
              isStrong
              label={t('cancellation.refund')}
              value={formatMoneyShort(refundPaise)}
            />
          )}
          <FormFields form={form}>
            <FormTextField name="reason" label={t('cancellation.reason')} />
          </FormFields>
        </>
      )}
    </BottomSheet>
  );
};
