import { useTranslation } from 'react-i18next';

import { sumTakings } from '../../../domain/dayEnd';
import { sumField } from '../../../domain/money';
import { formatMoneyShort, formatTimeOfDay } from '../../../localization';
import { Card, ListRow, SectionHeading } from '../../../widgets';
import { ColumnsBody } from '../ColumnsBody';

import { describeCashDifference } from './cashDifference';
import { CashDrawerCard } from './CashDrawerCard';
import { ClosingBanner } from './ClosingBanner';
import { TakingsSummary } from './TakingsSummary';

const UserList = ({ userDays, onSelectUser }) => {
  const { t } = useTranslation('reports');
  return (
    <Card isFlush>
      {userDays.map(({ userId, name, flows, closing }) => (
        <ListRow
          key={userId}
          title={name}
          value={formatMoneyShort(sumTakings(flows))}
          tag={closing ? describeCashDifference(closing, t) : { label: t('dayEnd.notClosed') }}
          hasChevron
          onPress={() => onSelectUser(userId)}
        />
      ))}
    </Card>
  );
};

const PayoutList = ({ payouts }) => {
  const { t } = useTranslation('reports');
  return (
    <>
      <SectionHeading title={t('dayEnd.cashFlows.payout')} />
      <Card isFlush>
        {payouts.map(({ id, note, createdAt, amountPaise }) => (
          <ListRow
            key={id}
            title={note}
            subtitle={formatTimeOfDay(createdAt)}
            value={formatMoneyShort(amountPaise)}
          />
        ))}
      </Card>
    </>
  );
};

/** The takings and cash of one user's day, or the sum of several with a row for each. */
export const DayEndBody = ({ userDays, onSelectUser }) => {
  const { t } = useTranslation('reports');
  const userDay = userDays.length === 1 ? userDays[0] : null;
  const flows = userDays.flatMap(day => day.flows);
  const payouts = userDays.flatMap(day => day.payouts);
  return (
    <ColumnsBody
      primary={
        <>
          {userDay?.closing && <ClosingBanner userDay={userDay} />}
          <TakingsSummary flows={flows} name={userDay?.name ?? t('dayEnd.everyone')} />
          {!userDay && <UserList userDays={userDays} onSelectUser={onSelectUser} />}
        </>
      }
      secondary={
        <>
          <CashDrawerCard flows={flows} openingCashPaise={sumField(userDays, 'openingCashPaise')} />
          {payouts.length > 0 && <PayoutList payouts={payouts} />}
        </>
      }
    />
  );
};
