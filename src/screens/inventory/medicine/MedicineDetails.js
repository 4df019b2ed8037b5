import { useTranslation } from 'react-i18next';

import { formatPackCount } from '../../../localization';
import { Card, SectionHeading, ValueRow } from '../../../widgets';
import { formatBarcode } from '../stockLabels';

/** The catalogue fields of `medicine` that have a value. */
export const MedicineDetails = ({ medicine, barcodes, supplierName, onEdit }) => {
  const { t } = useTranslation('inventory');
  const { packUnit, looseUnit, unitsPerPack, reorderLevel, reorderQty, schedule } = medicine;
  const packName = t(`common:unitNames.${packUnit}`);
  const valuesByField = {
    composition: medicine.composition,
    packUnit:
      unitsPerPack > 1
        ? t('medicine.packOf', {
            packName,
            contents: t(`common:units.${looseUnit}`, { count: unitsPerPack }),
          })
        : packName,
    gstRate: medicine.gstRate === null ? t('tax.noRate') : `${medicine.gstRate}%`,
    hsn: medicine.hsn,
    schedule: schedule !== 'none' && schedule,
    reorderLevel:
      reorderLevel === null ? t('medicine.noAlert') : formatPackCount(reorderLevel, packUnit),
    reorderQty: reorderQty !== null && formatPackCount(reorderQty, packUnit),
    preferredSupplier: supplierName,
    barcode: barcodes.map(({ code }) => formatBarcode(code)).join('\n'),
  };

  return (
    <>
      <SectionHeading
        title={t('medicine.details')}
        actionLabel={t('common:actions.edit')}
        onAction={onEdit}
      />
      <Card>
        {Object.entries(valuesByField)
          .filter(([, value]) => value)
          .map(([field, value]) => (
            <ValueRow key={field} label={t(`fields.${field}`)} value={value} />
          ))}
      </Card>
    </>
  );
};
