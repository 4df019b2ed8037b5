import { useTranslation } from 'react-i18next';

import { sumTakings } from '../../../domain/dayEnd';
import { sumField } from '../../../domain/money';
import { formatMoneyShort } from '../../../localization';
import { Card, ListRow } from '../../../widgets';
import { ColumnsBody } from '../ColumnsBody';

import { describeCashDifference } from './cashDifference';
import { CashDrawerCard } from './CashDrawerCard';
import { ClosingBanner } from './ClosingBanner';
import { PayoutList } from './PayoutList';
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
