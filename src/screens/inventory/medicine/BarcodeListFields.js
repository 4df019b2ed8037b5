import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, IconAction, ListRow } from '../../../widgets';
import { BarcodeField } from '../fields/BarcodeField';
import { formatBarcode } from '../stockLabels';

/** The medicine's `barcodes`, each removable, and a field for one more. */
export const BarcodeListFields = ({ medicineId }) => {
  const { t } = useTranslation('inventory');
  const { field } = useController({ name: 'barcodes' });

  return (
    <>
      {field.value.length > 0 && (
        <Card isFlush>
          {field.value.map(code => (
            <ListRow
              key={code}
              icon="barcode"
              title={formatBarcode(code)}
              trailing={
                <IconAction
                  icon="trash-can-outline"
                  color="secondaryText"
                  label={t('form.removeBarcode', { code: formatBarcode(code) })}
                  onPress={() => field.onChange(field.value.filter(other => other !== code))}
                />
              }
            />
          ))}
        </Card>
      )}
      <BarcodeField
        medicineId={medicineId}
        label={t('form.addBarcode')}
        hint={t('form.addBarcodeHint')}
      />
    </>
  );
};
