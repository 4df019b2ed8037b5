import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '../../../widgets';
import { BarcodeField } from '../fields/BarcodeField';
import { BatchFields } from '../fields/BatchFields';
import {
  CatalogueFields,
  GstRateField,
  HasExpiryField,
  PackSizeField,
  SupplierField,
} from '../fields/MedicineFields';
import { QuantityFields } from '../fields/QuantityFields';

import { getEnteredUnits, hasPackSize } from './stockFormValues';

/** The fields below the medicine's name: the required ones first, in the order of a pack's print. */
export const StockFields = ({ medicine, getScanProps }) => {
  const { t } = useTranslation('inventory');
  const [packUnit, looseUnit, unitsPerPack, hasExpiry] = useWatch({
    name: ['packUnit', 'looseUnit', 'unitsPerPack', 'hasExpiry'],
  });
  const units = getEnteredUnits({ packUnit, looseUnit, unitsPerPack }, medicine);

  return (
    <>
      <BatchFields {...{ hasExpiry, packUnit, getScanProps }} />
      {hasPackSize(packUnit, medicine) && (
        <PackSizeField
          packUnit={packUnit}
          looseUnit={units.looseUnit}
          {...getScanProps('unitsPerPack')}
        />
      )}
      <QuantityFields units={units} />
      <GstRateField isRequired />
      {!medicine && packUnit !== 'strip' && <HasExpiryField />}
      <SectionHeading title={t('addStock.optional')} />
      <BarcodeField medicineId={medicine?.id} {...getScanProps('barcode')} />
      <SupplierField name="supplierId" label={t('fields.supplier')} />
      {!medicine && <CatalogueFields />}
    </>
  );
};
