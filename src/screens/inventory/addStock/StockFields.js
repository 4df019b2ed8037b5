import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, SectionHeading } from '../../../widgets';
import { BarcodeField } from '../fields/BarcodeField';
import { BatchFields } from '../fields/BatchFields';
import {
  CatalogueFields,
  GstRateField,
  HasExpiryField,
  PackSizeField,
  PackUnitField,
  SupplierField,
} from '../fields/MedicineFields';
import { QuantityFields } from '../fields/QuantityFields';

import { getEnteredUnits, hasPackSize } from './stockFormValues';

// Goods without an expiry, such as a thermometer, come in these.
const UNDATED_PACK_UNITS = ['box', 'piece'];

/** The fields below the medicine's name: the required ones first. */
export const StockFields = ({ medicine, getScanProps }) => {
  const { t } = useTranslation('inventory');
  const [packUnit, looseUnit, unitsPerPack, hasExpiry] = useWatch({
    name: ['packUnit', 'looseUnit', 'unitsPerPack', 'hasExpiry'],
  });
  const units = getEnteredUnits({ packUnit, looseUnit, unitsPerPack }, medicine);
  const isPackSizeVisible = hasPackSize(packUnit, medicine);
  const isPackSizeChanged =
    medicine !== null && unitsPerPack > 0 && unitsPerPack !== medicine.unitsPerPack;

  return (
    <>
      {(!medicine || isPackSizeVisible) && (
        <FieldRow>
          {!medicine && <PackUnitField />}
          {isPackSizeVisible && (
            <PackSizeField
              packUnit={packUnit}
              looseUnit={units.looseUnit}
              warning={
                isPackSizeChanged
                  ? t('warnings.otherPackSize', { unitsPerPack: medicine.unitsPerPack })
                  : undefined
              }
              {...getScanProps('unitsPerPack')}
            />
          )}
        </FieldRow>
      )}
      {!medicine && (!hasExpiry || UNDATED_PACK_UNITS.includes(packUnit)) && <HasExpiryField />}
      <BatchFields {...{ hasExpiry, packUnit, getScanProps }} />

      <QuantityFields units={units} />
      <GstRateField isRequired />
      <SectionHeading title={t('addStock.optional')} />
      <BarcodeField medicineId={medicine?.id} {...getScanProps('barcode')} />
      <SupplierField name="supplierId" label={t('fields.supplier')} />
      {!medicine && <CatalogueFields />}
    </>
  );
};
