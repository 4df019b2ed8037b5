import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findMedicineByBarcode } from '../../../database/barcodes';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { FormTextField } from '../../../widgets';

/** The `barcode` field. It warns when saving would take the code from another medicine. */
export const BarcodeField = ({ medicineId, ...props }) => {
  const { t } = useTranslation('inventory');
  const barcode = useWatch({ name: 'barcode' });
  const { data: linkedMedicine } = useLiveQuery(
    async database => (barcode ? findMedicineByBarcode(database, barcode) : null),
    [barcode]
  );
  const isLinkedToOtherMedicine = linkedMedicine && linkedMedicine.id !== medicineId;

  return (
    <FormTextField
      name="barcode"
      kind="plain"
      label={t('fields.barcode')}
      warning={
        isLinkedToOtherMedicine
          ? t('warnings.linkedBarcode', { name: linkedMedicine.name })
          : undefined
      }
      {...props}
    />
  );
};
