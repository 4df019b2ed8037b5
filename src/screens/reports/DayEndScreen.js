import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listUserDays } from '../../database/reports/dayEnd';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useToday } from '../../hooks/useToday';
import { Button, FieldRow, FilterChips, QueryView, Screen } from '../../widgets';
import { BillDateFilter } from '../shared/BillDateFilter';

import { HistoryBanner } from '../shared/HistoryBanner';
import { CountCashSheet } from './dayEnd/CountCashSheet';
import { DayEndBody } from './dayEnd/DayEndBody';
import { PayoutSheet } from './dayEnd/PayoutSheet';

const ALL_USERS = 'everyone';

/** One day's takings and cash count of the signed-in user. An owner can also see the others'. */
export const DayEndScreen = () => {
  const { t } = useTranslation('reports');
  const { user } = useStoreContext();
  const today = useToday();
  // The date stays at midnight, so that a count in progress closes the day that it began on.
  const [date, setDate] = useState(today);
  const [selectedId, setSelectedId] = useState(user.id);
  const [openSheet, setOpenSheet] = useState(null);
  const query = useLiveQuery(
    database => listUserDays(database, { date, viewer: user }),
    [date, user]
  );

  const userDays = query.data ?? [];
  const [currentUserDay, ...otherDays] = userDays;
  const userOptions = [
    { value: user.id, label: t('dayEnd.mine') },
    ...otherDays.map(day => ({ value: day.userId, label: day.name })),
    ...(otherDays.length > 0 ? [{ value: ALL_USERS, label: t('dayEnd.everyone') }] : []),
  ];
  const shownId = userOptions.some(option => option.value === selectedId) ? selectedId : user.id;
  const shownDays = userDays.filter(day => shownId === ALL_USERS || day.userId === shownId);
  const closeSheet = () => setOpenSheet(null);

  const footer = currentUserDay && shownId === user.id && (
    <FieldRow>
      {date === today && (
        <Button
          variant="outline"
          icon="cash-minus"
          label={t('payout.add')}
          onPress={() => setOpenSheet('payout')}
        />
      )}
      <Button
        label={t(currentUserDay.closing ? 'dayEnd.countAgain' : 'dayEnd.count')}
        onPress={() => setOpenSheet('count')}
      />
    </FieldRow>
  );

  return (
    <Screen
      title={t('dayEnd.title')}
      toolbar={
        <>
          <BillDateFilter isDateRequired date={date} today={today} onChange={setDate} />
          {otherDays.length > 0 && (
            <FilterChips options={userOptions} value={shownId} onChange={setSelectedId} />
          )}
        </>
      }
      footer={footer}
    >
      <HistoryBanner />
      <QueryView query={query}>
        {() => <DayEndBody userDays={shownDays} onSelectUser={setSelectedId} />}
      </QueryView>
      {openSheet === 'count' && <CountCashSheet userDay={currentUserDay} onClose={closeSheet} />}
      {openSheet === 'payout' && <PayoutSheet onClose={closeSheet} />}
    </Screen>
  );
};
