import { useNavigation } from '@react-navigation/native';
import { Suspense, lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listAppointments } from '../../../database/appointments';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useToday } from '../../../hooks/useToday';
import { RouteName } from '../../../navigation/routeNames';
import { FloatingAction, LoadingState, Screen, ScrollBody, TwoPane } from '../../../widgets';
import { AppointmentList } from './AppointmentList';

const MonthCalendar = lazy(async () => ({
  default: (await import('./MonthCalendar')).MonthCalendar,
}));

/** A month calendar and the appointments from its selected day on; side by side on a tablet. */
export const AppointmentsTab = ({ tabs }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const today = useToday();
  // Null follows `today` past midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const date = chosenDate ?? today;
  const query = usePagedQuery(
    (database, page) => listAppointments(database, { startDate: date, ...page }),
    [date]
  );

  const openNewForm = () => navigation.navigate(RouteName.APPOINTMENT_FORM, { date });
  const bookAction = query.data?.length > 0 && (
    <FloatingAction label={t('appointments.book')} onPress={openNewForm} />
  );
  const calendar = (
    <MonthCalendar
      selectedDate={date}
      today={today}
      onSelect={newDate => setChosenDate(newDate === today ? null : newDate)}
    />
  );
  const list = (
    <AppointmentList
      query={query}
      today={today}
      header={isTablet ? null : calendar}
      onOpen={appointmentId => navigation.navigate(RouteName.APPOINTMENT_FORM, { appointmentId })}
      onBook={openNewForm}
    />
  );

  return (
    <TwoPane
      list={
        <Screen title={t('title')} toolbar={tabs} floatingAction={!isTablet && bookAction}>
          <Suspense fallback={<LoadingState />}>
            {isTablet ? <ScrollBody isPadded={false}>{calendar}</ScrollBody> : list}
          </Suspense>
        </Screen>
      }
      detail={
        <Screen title={t('tabs.appointments')} floatingAction={bookAction}>
          {list}
        </Screen>
      }
    />
  );
};
