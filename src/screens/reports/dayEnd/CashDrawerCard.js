import { useTranslation } from 'react-i18next';

import { MONEY_FLOW_KINDS, calculateExpectedCash, sumFlows } from '../../../domain/dayEnd';
import { formatMoneyShort } from '../../../localization';
import { Card, DividerLine, ValueRow } from '../../../widgets';

/** Adds the cash among `flows` to `openingCashPaise`, line by line. */
export const CashDrawerCard = ({ flows, openingCashPaise }) => {
  const { t } = useTranslation('reports');
  return (
    <Card title={t('dayEnd.drawer')}>
      <ValueRow label={t('dayEnd.openingCash')} value={formatMoneyShort(openingCashPaise)} />
      {MONEY_FLOW_KINDS.map(kind => {
        const amountPaise = sumFlows(flows, { kind, mode: 'cash' });
        return (
          (amountPaise !== 0 || kind !== 'supplierPayment') && (
            <ValueRow
              key={kind}
              label={t(`dayEnd.cashFlows.${kind}`)}
              value={formatMoneyShort(amountPaise)}
            />
          )
        );
      })}
      <DividerLine />
      <ValueRow
        isStrong
        label={t('dayEnd.expected')}
        value={formatMoneyShort(calculateExpectedCash(flows, openingCashPaise))}
      />
    </Card>
  );
};
