import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveFile } from '../../database/files';
import { getGstinStateCode } from '../../domain/gst';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useStoredFile } from '../../hooks/useStoredFile';
import { AppText, Button, FormFields, Screen, ScrollBody, SectionHeading } from '../../widgets';
import { getLogoUri, LogoPicker } from '../accounts/stores/LogoPicker';
import { StoreFields } from '../accounts/stores/StoreFields';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';
import { BillingRuleFields } from './BillingRuleFields';
import { useStoreProfileForm } from './useStoreProfileForm';

const FIELD_NAMES = [
  'name',
  'gstin',
  'drugLicence',
  'address',
  'phone',
  'gstScheme',
  'staffDiscountLimitBasisPoints',
  'logoFileId',
];

// Until Save, `pickedLogo` holds a new image and `logoFileId` the stored one.
const LogoField = ({ form: { control } }) => {
  const { field: storedLogo } = useController({ control, name: 'logoFileId' });
  const { field: pickedLogo } = useController({ control, name: 'pickedLogo' });
  const storedUri = useStoredFile(storedLogo.value);
  const changeLogo = logo => {
    storedLogo.onChange(null);
    pickedLogo.onChange(logo);
  };
  return <LogoPicker uri={getLogoUri(pickedLogo.value) ?? storedUri} onChange={changeLogo} />;
};

const StoreProfileForm = () => {
  const { t } = useTranslation('settings');
  const context = useStoreContext();
  const { form, save, isSaving } = useStoreProfileForm(FIELD_NAMES, {
    extraValues: { pickedLogo: null },
    toColumns: async ({ pickedLogo, ...fields }) => ({
      ...fields,
      ...(fields.gstin && { stateCode: getGstinStateCode(fields.gstin) }),
      ...(pickedLogo && { logoFileId: await saveFile(context, pickedLogo) }),
    }),
  });

  return (
    <Screen
      title={t('profile.title')}
      footer={<Button label={t('common:actions.save')} isBusy={isSaving} onPress={save} />}
    >
      <ScrollBody>
        <LogoField form={form} />
        <FormFields form={form}>
          <StoreFields />
          <SectionHeading title={t('profile.billingRules')} />
          <BillingRuleFields />
        </FormFields>
        <AppText variant="small" color="secondaryText">
          {t('profile.reprintHint')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
};

/** The store's logo, registrations and billing rules. */
export const StoreProfileScreen = () => {
  const { t } = useTranslation('settings');
  return (
    <OwnerOnlyScreen title={t('profile.title')}>
      <StoreProfileForm />
    </OwnerOnlyScreen>
  );
};
