import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listDoctors, saveDoctor } from '../../database/doctors';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { joinDetails } from '../../localization';
import { BottomSheet, Button, EmptyState, ListRow, PickerSheet } from '../../widgets';
import { DoctorFields, getDoctorFormValues } from './DoctorFields';

const NewDoctorSheet = ({ name, onCreate, onClose }) => {
  const { t } = useTranslation('doctors');
  const context = useStoreContext();
  const form = useForm({ defaultValues: getDoctorFormValues({ name }) });
  const [save, isSaving] = useFormSubmit(form, async values =>
    onCreate(await saveDoctor(context, values))
  );
  return (
    <BottomSheet
      title={t('add')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('save')} isBusy={isSaving} onPress={save} />}
    >
      <DoctorFields form={form} />
    </BottomSheet>
  );
};

/** Finds or creates a doctor, and passes the row to `onSelect`. Open while mounted. */
export const DoctorPickerSheet = ({ onSelect, onClose }) => {
  const { t } = useTranslation('doctors');
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const doctors = usePagedQuery(
    (database, page) => listDoctors(database, { query: searchText, ...page }),
    [searchText]
  );
  const name = searchText.trim() || null;

  if (isCreating) {
    return <NewDoctorSheet name={name} onCreate={onSelect} onClose={() => setIsCreating(false)} />;
  }

  const header = (
    <ListRow
      isAction
      icon="plus"
      title={name ? t('addNamed', { name }) : t('add')}
      onPress={() => setIsCreating(true)}
    />
  );

  return (
    <PickerSheet
      title={t('choose')}
      onClose={onClose}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      searchPlaceholder={t('search')}
      header={header}
      query={doctors}
      empty={<EmptyState icon="doctor" title={t('empty.title')} message={t('empty.message')} />}
      renderItem={({ item: doctor }) => (
        <ListRow
          title={doctor.name}
          subtitle={joinDetails(doctor.specialty, doctor.clinic)}
          onPress={() => onSelect(doctor)}
        />
      )}
    />
  );
};
