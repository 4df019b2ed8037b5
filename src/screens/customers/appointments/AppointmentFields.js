import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { APPOINTMENT_STATUSES } from '../../../database/appointments';
import { useStoreContext } from '../../../hooks/useStoreContext';
import {
  BoundField,
  FormChoiceField,
  FormDateTimeField,
  FormFields,
  FormTextField,
  PickerField,
} from '../../../widgets';
import { DoctorPickerSheet } from '../../doctors/DoctorPickerSheet';
import { CustomerPickerSheet } from '../CustomerPickerSheet';

/** Picks an `{id, name}` through the sheet component `sheet`. */
const PersonField = ({ sheet: Sheet, value, onChange, ...props }) => {
  const [isPicking, setIsPicking] = useState(false);
  const selectPerson = ({ id, name }) => {
    setIsPicking(false);
    onChange({ id, name });
  };
  return (
    <>
      <PickerField
        text={value?.name}
        onPress={() => setIsPicking(true)}
        onClear={props.isRequired ? undefined : () => onChange(null)}
        {...props}
      />
      {isPicking && <Sheet onSelect={selectPerson} onClose={() => setIsPicking(false)} />}
    </>
  );
};

/** An appointment's `customer`, `scheduledAt`, `doctor` and `note`, and `status` once it is saved. */
export const AppointmentFields = ({ form, isSaved }) => {
  const { t } = useTranslation('customers');
  const { clock } = useStoreContext();
  const { scheduledAt, status } = form.watch();
  const isOverdue = status === 'booked' && scheduledAt < clock.now();

  return (
    <FormFields form={form}>
      <BoundField
        component={PersonField}
        sheet={CustomerPickerSheet}
        name="customer"
        label={t('appointments.customer')}
        isRequired
      />
      <FormDateTimeField
        name="scheduledAt"
        label={t('common:labels.date')}
        warning={isOverdue ? t('appointments.pastTime') : undefined}
        isRequired
      />
      <BoundField
        component={PersonField}
        sheet={DoctorPickerSheet}
        name="doctor"
        label={t('appointments.doctor')}
      />
      <FormTextField name="note" kind="note" label={t('common:labels.note')} />
      {isSaved && (
        <FormChoiceField
          name="status"
          label={t('appointments.status')}
          options={APPOINTMENT_STATUSES.map(value => ({
            value,
            label: t(`appointments.statuses.${value}`),
          }))}
        />
      )}
    </FormFields>
  );
};
