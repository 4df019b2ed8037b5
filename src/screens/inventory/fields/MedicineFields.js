import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listSupplierChoices } from '../../../database/medicines';
import { SUPERSEDED_GST_RATES } from '../../../domain/gst';
import { MEDICINE_TEXT_LIMITS } from '../../../domain/medicines';
import { MAX_UNITS_PER_PACK, PACK_UNITS } from '../../../domain/quantity';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import {
  FieldRow,
  FormChoiceField,
  FormIntegerField,
  FormSelectField,
  FormSwitchField,
  FormTextField,
} from '../../../widgets';
import { GST_OPTIONS, listScheduleOptions, listUnitOptions } from '../stockLabels';

const HSN_PATTERN = /^\d{2,8}$/;

export const PackUnitField = props => {
  const { t } = useTranslation('inventory');
  return (
    <FormSelectField
      name="packUnit"
      label={t('fields.packUnit')}
      options={listUnitOptions(PACK_UNITS)}
      {...props}
    />
  );
};

export const PackSizeField = ({ packUnit, looseUnit, ...props }) => {
  const { t } = useTranslation('inventory');
  return (
    <FormIntegerField
      name="unitsPerPack"
      label={t(`fields.unitsPerPack.${looseUnit}`, {
        packName: t(`common:unitNames.${packUnit}`).toLowerCase(),
      })}
      isRequired
      minimum={1}
      maximum={MAX_UNITS_PER_PACK}
      {...props}
    />
  );
};

export const GstRateField = props => {
  const { t } = useTranslation('inventory');
  const gstRate = useWatch({ name: 'gstRate' });
  return (
    <FormChoiceField
      name="gstRate"
      label={t('fields.gstRate')}
      options={GST_OPTIONS}
      hint={SUPERSEDED_GST_RATES.includes(gstRate) ? t('warnings.supersededRate') : undefined}
      {...props}
    />
  );
};

/** A choice among the store's suppliers. Renders nothing while it has none. */
export const SupplierField = ({ name, ...props }) => {
  const { t } = useTranslation('inventory');
  const supplierId = useWatch({ name });
  const { data: suppliers = [] } = useLiveQuery(database => listSupplierChoices(database), []);
  const options = suppliers
    .filter(supplier => supplier.archivedAt === null || supplier.id === supplierId)
    .map(supplier => ({ value: supplier.id, label: supplier.name }));

  return options.length > 0 ? (
    <FormSelectField
      name={name}
      options={[{ value: null, label: t('common:labels.none') }, ...options]}
      {...props}
    />
  ) : null;
};

/** The optional catalogue fields, which Add Stock and the medicine form share. */
export const CatalogueFields = () => {
  const { t } = useTranslation('inventory');
  const packUnit = useWatch({ name: 'packUnit' });
  const packName = t(`fields.packCount.${packUnit}`).toLowerCase();

  return (
    <>
      <FormTextField
        name="manufacturer"
        label={t('fields.manufacturer')}
        maxLength={MEDICINE_TEXT_LIMITS.manufacturer}
      />
      <FieldRow>
        <FormTextField
          name="rack"
          kind="code"
          label={t('fields.rack')}
          maxLength={MEDICINE_TEXT_LIMITS.rack}
        />
        <FormTextField
          name="hsn"
          kind="code"
          inputMode="numeric"
          label={t('fields.hsn')}
          validate={hsn =>
            hsn === null || HSN_PATTERN.test(hsn) ? undefined : t('validation.hsn')
          }
        />
      </FieldRow>
      <FieldRow>
        <FormIntegerField
          name="reorderLevel"
          label={t('fields.reorderLevel')}
          suffix={packName}
          hint={t('fields.reorderLevelHint')}
        />
        <FormIntegerField
          name="reorderQty"
          label={t('fields.reorderQty')}
          suffix={packName}
          hint={t('fields.reorderQtyHint')}
        />
      </FieldRow>
      <FormTextField
        name="composition"
        label={t('fields.composition')}
        maxLength={MEDICINE_TEXT_LIMITS.composition}
      />
      <FormChoiceField
        name="schedule"
        label={t('fields.schedule')}
        options={listScheduleOptions()}
      />
    </>
  );
};

export const HasExpiryField = () => {
  const { t } = useTranslation('inventory');
  return (
    <FormSwitchField
      name="hasExpiry"
      label={t('fields.hasExpiry')}
      description={t('fields.hasExpiryHint')}
    />
  );
};
