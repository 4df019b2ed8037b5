import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { Banner, BottomSheet, Button, FormFields, FormTextField, PickerField } from '../../widgets';
import { DoctorPickerSheet } from './DoctorPickerSheet';

// The server refuses a bill with a longer address.
const MAX_ADDRESS_LENGTH = 500;
const NO_PRESCRIBER = { doctorId: null, doctorName: null, doctorAddress: null };

const toPrescriber = doctor => ({
  doctorId: doctor.id,
  doctorName: doctor.name,
  doctorAddress:
    [doctor.clinic, doctor.address].filter(Boolean).join(', ').slice(0, MAX_ADDRESS_LENGTH) || null,
});

const getFormValues = (prescription, defaultPatient) => {
  const { patientName, patientAddress, ...prescriber } = prescription ?? {
    patientName: defaultPatient?.name,
    patientAddress: defaultPatient?.address,
  };
  return {
    prescriber: prescriber.doctorName ? prescriber : null,
    patientName: patientName ?? null,
    patientAddress: patientAddress ?? null,
  };
};

const PrescriberField = ({ form, isRequired }) => {
  const { t } = useTranslation('doctors');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'prescriber',
    rules: { required: isRequired && t('prescription.doctorRequired') },
  });
  const selectDoctor = doctor => {
    field.onChange(toPrescriber(doctor));
    setIsPickerOpen(false);
  };
  return (
    <>
      <PickerField
        label={t('prescription.doctor')}
        isRequired={isRequired}
        placeholder={t('choose')}
        text={field.value?.doctorName}
        hint={field.value?.doctorAddress}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
        onClear={field.value ? () => field.onChange(null) : undefined}
      />
      {isPickerOpen && (
        <DoctorPickerSheet onSelect={selectDoctor} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
};

/**
 * Edits the doctor and patient of a bill. Open while mounted. `value` and the argument of `onSave`
 * are a cart's `prescription`, or null for none. `defaultPatient` is the bill's customer.
 */
export const PrescriptionSheet = ({ value, defaultPatient, isRequired, onSave, onClose }) => {
  const { t } = useTranslation('doctors');
  const form = useForm({ defaultValues: getFormValues(value, defaultPatient) });
  const [save] = useFormSubmit(form, ({ prescriber, ...patient }) =>
    onSave(
      prescriber || patient.patientName ? { ...(prescriber ?? NO_PRESCRIBER), ...patient } : null
    )
  );

  const footer = (
    <>
      <Button label={t('prescription.save')} onPress={save} />
      {Boolean(value) && !isRequired && (
        <Button variant="text" label={t('prescription.remove')} onPress={() => onSave(null)} />
      )}
    </>
  );

  return (
    <BottomSheet
      title={t('prescription.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={footer}
    >
      {isRequired && <Banner icon="prescription" message={t('prescription.requiredNotice')} />}
      <FormFields form={form}>
        <PrescriberField form={form} isRequired={isRequired} />
        <FormTextField
          name="patientName"
          label={t('prescription.patientName')}
          isRequired={isRequired}
          validate={(name, { patientAddress }) =>
            patientAddress && !name ? t('common:validation.required') : undefined
          }
        />
        <FormTextField
          name="patientAddress"
          kind="address"
          label={t('prescription.patientAddress')}
        />
      </FormFields>
    </BottomSheet>
  );
};
