import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDoctor, saveDoctor, setDoctorArchived } from '../../database/doctors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import {
  Banner,
  Button,
  FormFields,
  QueryView,
  Screen,
  ScrollBody,
  useConfirm,
  useToast,
} from '../../widgets';
import { DoctorFields, getDoctorFormValues } from './DoctorFields';

const DoctorForm = ({ doctor, navigation }) => {
  const { t } = useTranslation('doctors');
  const context = useStoreContext();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: getDoctorFormValues(doctor) });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

  const closeForm = message => {
    allowLeave();
    showToast(message);
    navigation.goBack();
  };
  const [save, isSaving] = useFormSubmit(form, async values => {
    await saveDoctor(context, { id: doctor?.id, ...values });
    closeForm(t('saved', { name: values.name }));
  });
  const [archive] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('archive.title', { name: doctor.name }),
      message: t('archive.message'),
      confirmLabel: t('common:actions.archive'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setDoctorArchived(context, { doctorId: doctor.id, isArchived: true });
      closeForm(t('archive.done', { name: doctor.name }));
    }
  });
  const [restore] = useAsyncAction(() =>
    setDoctorArchived(context, { doctorId: doctor.id, isArchived: false })
  );

  return (
    <Screen
      title={doctor ? t('edit') : t('add')}
      footer={<Button label={t('save')} isBusy={isSaving} onPress={save} />}
    >
      <ScrollBody>
        {Boolean(doctor?.archivedAt) && (
          <Banner
            tone="neutral"
            icon="archive-outline"
            message={t('archive.notice')}
            actionLabel={t('common:actions.restore')}
            onAction={restore}
          />
        )}
        <FormFields form={form}>
          <DoctorFields />
        </FormFields>
        {doctor?.archivedAt === null && (
          <Button
            variant="text"
            icon="archive-outline"
            label={t('archive.action')}
            onPress={archive}
          />
        )}
      </ScrollBody>
    </Screen>
  );
};

const ExistingDoctorForm = ({ doctorId, navigation }) => {
  const { t } = useTranslation('doctors');
  const query = useLiveQuery(database => getDoctor(database, { doctorId }), [doctorId]);
  return query.data ? (
    <DoctorForm doctor={query.data} navigation={navigation} />
  ) : (
    <Screen title={t('edit')}>
      <QueryView query={query} />
    </Screen>
  );
};

/** Adds a doctor, or edits, archives or restores the doctor `doctorId`. */
export const DoctorFormScreen = ({ navigation, route }) =>
  route.params?.doctorId ? (
    <ExistingDoctorForm doctorId={route.params.doctorId} navigation={navigation} />
  ) : (
    <DoctorForm navigation={navigation} />
  );
