import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listDoctors } from '../../database/doctors';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinDetails } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import {
  EmptyState,
  FilterChips,
  FloatingAction,
  IconAction,
  ListRow,
  QueryList,
  Screen,
  SearchField,
  TwoPane,
} from '../../widgets';
import { DoctorDetailPane } from './DoctorDetailPane';

/** The directory of local doctors. */
export const DoctorsScreen = ({ navigation }) => {
  const { t } = useTranslation('doctors');
  const isTablet = useIsTablet();
  const callPhone = useCallPhone();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('active');
  const [selectedId, setSelectedId] = useState(null);

  const archiveSample = useLiveQuery(
    database => listDoctors(database, { isArchived: true, limit: 1 }),
    []
  );
  const hasArchived = archiveSample.data?.length > 0;
  const isArchived = hasArchived && filter === 'archived';
  const doctors = usePagedQuery(
    (database, page) => listDoctors(database, { query: searchText, isArchived, ...page }),
    [searchText, isArchived]
  );
  const selectedDoctor = doctors.data?.find(({ id }) => id === selectedId);
  const isEmpty = doctors.data?.length === 0 && searchText === '';

  const openForm = doctorId => navigation.navigate(RouteName.DOCTOR_FORM, { doctorId });

  const renderDoctor = ({ item: doctor }) => (
    <ListRow
      title={doctor.name}
      subtitle={joinDetails(doctor.specialty, doctor.clinic) || doctor.phone}
      isSelected={isTablet && doctor.id === selectedId}
      onPress={() => (isTablet ? setSelectedId(doctor.id) : openForm(doctor.id))}
      trailing={
        doctor.phone && (
          <IconAction
            variant="tinted"
            icon="phone-outline"
            label={t('call', { name: doctor.name })}
            onPress={() => callPhone(doctor.phone)}
          />
        )
      }
    />
  );

  const toolbar = (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      {hasArchived && (
        <FilterChips
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'active', label: t('active') },
            { value: 'archived', label: t('common:labels.archived') },
          ]}
        />
      )}
    </>
  );

  return (
    <TwoPane
      placeholder={{ icon: 'doctor', title: t('selectDoctor') }}
      list={
        <Screen
          title={t('title')}
          toolbar={toolbar}
          floatingAction={
            !isEmpty && <FloatingAction label={t('add')} onPress={() => openForm()} />
          }
        >
          <QueryList
            query={doctors}
            searchText={searchText}
            renderItem={renderDoctor}
            empty={
              <EmptyState
                icon="doctor"
                title={t('empty.title')}
                message={t('empty.message')}
                actionLabel={t('add')}
                onAction={() => openForm()}
              />
            }
          />
        </Screen>
      }
      detail={
        selectedDoctor && (
          <DoctorDetailPane
            doctor={selectedDoctor}
            onCall={() => callPhone(selectedDoctor.phone)}
            onEdit={() => openForm(selectedDoctor.id)}
          />
        )
      }
    />
  );
};
