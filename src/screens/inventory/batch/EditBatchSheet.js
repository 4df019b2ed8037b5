import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { pickChangedFields } from '../../../database/rows';
import { updateBatch } from '../../../database/stockAdjustments';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useToast } from '../../../widgets';
import { BatchFields } from '../fields/BatchFields';
import { useConfirmPastExpiry } from '../fields/useConfirmPastExpiry';

import { FormSheet } from '../../shared/FormSheet';

/** Edits the number, expiry and prices of `batch`. Only edited fields are saved. */
export const EditBatchSheet = ({ medicine, batch, onClose }) => {
  const { t } = useTranslation('inventory');
  const context = useStoreContext();
  const { showToast } = useToast();
  const confirmPastExpiry = useConfirmPastExpiry();
  const [defaultValues] = useState({
    batchNo: batch.batchNo || null,
    expiry: batch.expiry,
    mrpPaise: batch.mrpPaise,
    purchaseRatePaise: batch.rows[batch.rows.length - 1].purchaseRatePaise,
  });
  const form = useForm({ defaultValues });

  const saveBatch = async values => {
    const edit = pickChangedFields(defaultValues, values);
    if (edit?.expiry && !(await confirmPastExpiry(edit.expiry))) {
      return;
    }
    await updateBatch(context, { ...edit, batchId: batch.id });
    onClose();
    showToast(t('common:labels.saved'));
  };

  return (
    <FormSheet
      title={t('batch.edit')}
      form={form}
      submitLabel={t('batch.save')}
      onSubmit={saveBatch}
      onClose={onClose}
    >
      <BatchFields hasExpiry={medicine.hasExpiry} packUnit={medicine.packUnit} />
    </FormSheet>
  );
};
