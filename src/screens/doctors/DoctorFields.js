import { useTranslation } from 'react-i18next';

import { FormPhoneField, FormTextField } from '../../widgets';

/** Returns the values of `DoctorFields` for `doctor`, which may be partial or missing. */
export const getDoctorFormValues = doctor => ({
  name: doctor?.name ?? null,
  specialty: doctor?.specialty ?? null,
  clinic: doctor?.clinic ?? null,
  phone: doctor?.phone ?? null,
  address: doctor?.address ?? null,
});

/** The fields of a doctor, for the directory's form and for adding one during a sale. */
export const DoctorFields = () => {
  const { t } = useTranslation('doctors');
  return (
    <>
      <FormTextField name="name" label={t('fields.name')} isRequired />
      <FormTextField name="specialty" label={t('fields.specialty')} />
      <FormTextField name="clinic" label={t('fields.clinic')} />
      <FormPhoneField name="phone" label={t('common:labels.phone')} />
      <FormTextField
        name="address"
        kind="address"
        label={t('common:labels.address')}
        hint={t('fields.addressHint')}
      />
    </>
  );
};
