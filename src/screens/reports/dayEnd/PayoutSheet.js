import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createCashPayout } from '../../../database/reports/dayEnd';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { FormMoneyField, FormTextField } from '../../../widgets';
import { FormSheet } from '../../shared/FormSheet';

/** Records cash that the signed-in user takes from the drawer. */
export const PayoutSheet = ({ onClose }) => {
  const { t } = useTranslation('reports');
  const context = useStoreContext();
  const form = useForm({ defaultValues: { amountPaise: null, note: null } });

  const savePayout = async values => {
    await createCashPayout(context, values);
    onClose();
  };

  return (
    <FormSheet
      title={t('payout.title')}
      form={form}
      submitLabel={t('payout.save')}
      onSubmit={savePayout}
      onClose={onClose}
    >
      <FormMoneyField
        name="amountPaise"
        label={t('common:labels.amount')}
        minimum={1}
        isRequired
        autoFocus
      />
      <FormTextField name="note" label={t('payout.note')} hint={t('payout.hint')} isRequired />
    </FormSheet>
  );
};
