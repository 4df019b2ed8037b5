import { useTranslation } from 'react-i18next';

import {
  FieldRow,
  FormChoiceField,
  FormGstinField,
  FormMoneyField,
  FormPhoneField,
  FormTextField,
} from '../../widgets';

/** Returns the values of `SupplierFields` for `supplier`, which may be partial or missing. */
export const getSupplierFormValues = supplier => ({
  name: supplier?.name ?? null,
  gstin: supplier?.gstin ?? null,
  phone: supplier?.phone ?? null,
  area: supplier?.area ?? null,
  address: supplier?.address ?? null,
  drugLicence: supplier?.drugLicence ?? null,
  openingAmountPaise: Math.abs(supplier?.openingBalancePaise ?? 0) || null,
  openingSign: supplier?.openingBalancePaise < 0 ? -1 : 1,
});

/** Returns the `suppliers` columns that the form's values stand for. */
export const readSupplierFormValues = ({ openingAmountPaise, openingSign, ...fields }) => ({
  ...fields,
  openingBalancePaise: openingAmountPaise ? openingAmountPaise * openingSign : 0,
});

/** The fields of a supplier. Without `hasDetails`, only those that a bill needs. */
export const SupplierFields = ({ hasDetails, hasOpeningBalance }) => {
  const { t } = useTranslation('suppliers');
  return (
    <>
      <FormTextField name="name" label={t('fields.name')} isRequired />
      <FormGstinField name="gstin" label={t('common:labels.gstin')} />
      <FieldRow>
        <FormPhoneField name="phone" label={t('common:labels.phone')} />
        <FormTextField name="area" label={t('fields.area')} />
      </FieldRow>
      {hasDetails && (
        <>
          <FormTextField name="address" kind="address" label={t('common:labels.address')} />
          <FormTextField name="drugLicence" kind="code" label={t('fields.drugLicence')} />
        </>
      )}
      {hasOpeningBalance && (
        <>
          <FormMoneyField
            name="openingAmountPaise"
            label={t('fields.openingBalance')}
            hint={t('fields.openingBalanceHint')}
          />
          <FormChoiceField
            name="openingSign"
            label={t('fields.openingSign')}
            options={[
              { value: 1, label: t('fields.payable') },
              { value: -1, label: t('fields.advance') },
            ]}
          />
        </>
      )}
    </>
  );
};
