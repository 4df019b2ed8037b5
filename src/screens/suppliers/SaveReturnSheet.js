import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveSupplierReturn } from '../../database/supplierReturns';
import { sumCredits } from '../../domain/supplierReturns';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useStoreContext } from '../../hooks/useStoreContext';
import {
  Banner,
  BottomSheet,
  Button,
  FormFields,
  FormMoneyField,
  FormTextField,
} from '../../widgets';

/** Asks for the credit that `lines` earn, and saves their return. Open while mounted. */
export const SaveReturnSheet = ({ supplier, lines, onSaved, onClose }) => {
  const { t } = useTranslation('suppliers');
  const context = useStoreContext();
  const estimatePaise = sumCredits(lines);
  const form = useForm({ defaultValues: { totalPaise: estimatePaise, note: null } });
  const [save, isSaving] = useFormSubmit(form, async values =>
    onSaved(await saveSupplierReturn(context, { supplierId: supplier.id, lines, ...values }))
  );
  return (
    <BottomSheet
      title={t('returns.sheetTitle', { name: supplier.name })}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('returns.save')} isBusy={isSaving} onPress={save} />}
    >
      <FormFields form={form}>
        <FormMoneyField
          name="totalPaise"
          label={t('returns.amount')}
          hint={t(estimatePaise === null ? 'returns.amountUnknown' : 'returns.amountHint')}
          isRequired
        />
        <FormTextField name="note" label={t('common:labels.note')} />
      </FormFields>
      <Banner tone="neutral" message={t('returns.effect')} />
    </BottomSheet>
  );
};
