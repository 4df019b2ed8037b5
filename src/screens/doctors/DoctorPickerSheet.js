import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listDoctors, saveDoctor } from '../../database/doctors';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { joinDetails } from '../../localization';
import { EmptyState, ListRow, PickerSheet } from '../../widgets';
import { FormSheet } from '../shared/FormSheet';
import { DoctorFields, getDoctorFormValues } from './DoctorFields';

const NewDoctorSheet = ({ name, onCreate, onClose }) => {
  const { t } = useTranslation('doctors');
  const context = useStoreContext();
  const form = useForm({ defaultValues: getDoctorFormValues({ name }) });
  const createDoctor = async values => onCreate(await saveDoctor(context, values));
  return (
    <FormSheet
      title={t('add')}
      form={form}
      submitLabel={t('save')}
      onSubmit={createDoctor}
      onClose={onClose}
    >
      <DoctorFields />
    </FormSheet>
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
