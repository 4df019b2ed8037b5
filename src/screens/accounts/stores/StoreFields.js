import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getGstinStateCode } from '../../../domain/gst';
import { STATE_NAMES_BY_CODE } from '../../../domain/states';
import { joinDetails } from '../../../localization';
import { FormGstinField, FormPhoneField, FormTextField, TextField } from '../../../widgets';

const getStateName = gstin => STATE_NAMES_BY_CODE[getGstinStateCode(gstin)];

/**
 * The details that a store prints on its bills: `name`, `gstin`, `drugLicence`, `address` and
 * `phone`. The state is shown but is no form value, because the GSTIN determines it.
 */
export const StoreFields = () => {
  const { t } = useTranslation('accounts');
  const gstin = useWatch({ name: 'gstin' }) ?? '';
  const stateName = getStateName(gstin);

  return (
    <>
      <FormTextField name="name" label={t('store.name')} isRequired />
      <FormGstinField
        name="gstin"
        label={t('common:labels.gstin')}
        validate={value => (getStateName(value) ? undefined : t('store.unknownState'))}
        isRequired
      />
      <TextField
        label={t('store.state')}
        value={stateName && joinDetails(getGstinStateCode(gstin), stateName)}
        placeholder={t('store.statePlaceholder')}
        isDisabled
      />
      <FormTextField name="drugLicence" kind="code" label={t('store.drugLicence')} isRequired />
      <FormTextField name="address" kind="address" label={t('common:labels.address')} isRequired />
      <FormPhoneField name="phone" label={t('store.phone')} />
    </>
  );
};
