import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getAppointment, saveAppointment } from '../../database/appointments';
import { getCustomer } from '../../database/customers';
import { pickChangedFields } from '../../database/rows';
import { suggestAppointmentTime } from '../../domain/appointmentTime';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { formatDateTime } from '../../localization';
import { Button, QueryView, Screen, ScrollBody, useToast } from '../../widgets';
import { AppointmentFields } from './appointments/AppointmentFields';

const createPerson = (id, name) => (id ? { id, name } : null);

const getFormValues = appointment => ({
  customer: createPerson(appointment.customerId, appointment.customerName),
  doctor: createPerson(appointment.doctorId, appointment.doctorName),
  scheduledAt: appointment.scheduledAt,
  note: appointment.note,
  status: appointment.status,
});

const loadUnsavedAppointment = async (database, { customerId = null, date }, now) => ({
  customerId,
  customerName: (await getCustomer(database, { customerId }))?.name,
  scheduledAt: suggestAppointmentTime(date, now),
  note: null,
  status: 'booked',
});

const AppointmentForm = ({ title, appointment, navigation }) => {
  const { t } = useTranslation('customers');
  const context = useStoreContext();
  const { showToast } = useToast();
  // Only fields that differ from this are saved, so an edit that syncs in meanwhile is kept.
  const [initialAppointment] = useState(appointment);
  const form = useForm({ defaultValues: getFormValues(appointment) });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);
  const isSaved = Boolean(appointment.id);

  const [save, isSaving] = useFormSubmit(form, async ({ customer, doctor, ...values }) => {
    const columns = { customerId: customer.id, doctorId: doctor?.id ?? null, ...values };
    const fields = isSaved ? pickChangedFields(initialAppointment, columns) : columns;
    if (fields) {
      await saveAppointment(context, fields);
    }
    allowLeave();
    showToast(t('appointments.saved', { time: formatDateTime(values.scheduledAt) }));
    navigation.goBack();
  });

  return (
    <Screen
      title={title}
      footer={<Button label={t('appointments.save')} isBusy={isSaving} onPress={save} />}
    >
      <ScrollBody>
        <AppointmentFields form={form} isSaved={isSaved} />
      </ScrollBody>
    </Screen>
  );
};

/** Edits the appointment `appointmentId`, or books one, optionally for `customerId` or on `date`. */
export const AppointmentFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation('customers');
  const { clock } = useStoreContext();
  const { appointmentId, customerId, date } = route.params ?? {};
  const title = appointmentId ? t('appointments.editTitle') : t('appointments.book');
  const query = useLiveQuery(
    database =>
      appointmentId
        ? getAppointment(database, { appointmentId })
        : loadUnsavedAppointment(database, { customerId, date }, clock.now()),
    [appointmentId, clock, customerId, date]
  );
  return query.data ? (
    <AppointmentForm title={title} appointment={query.data} navigation={navigation} />
  ) : (
    <Screen title={title}>
      <QueryView query={query} />
    </Screen>
  );
};
