import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GST_SCHEMES } from '../../domain/storeSettings';
import { FormChoiceField, FormPercentField } from '../../widgets';

/** The store's GST scheme and the staff's discount limit. */
export const BillingRuleFields = () => {
  const { t } = useTranslation('settings');
  const gstScheme = useWatch({ name: 'gstScheme' });
  return (
    <>
      <FormChoiceField
        name="gstScheme"
        label={t('profile.gstScheme')}
        hint={t(`profile.gstSchemeHints.${gstScheme}`)}
        options={GST_SCHEMES.map(value => ({ value, label: t(`profile.gstSchemes.${value}`) }))}
      />
      <FormPercentField
        name="staffDiscountLimitBasisPoints"
        label={t('profile.staffDiscountLimit')}
        hint={t('profile.staffDiscountLimitHint')}
      />
    </>
  );
};
