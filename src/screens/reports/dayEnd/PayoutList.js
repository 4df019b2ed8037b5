import { useTranslation } from 'react-i18next';

import { reverseCashPayout } from '../../../database/reports/dayEnd';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOwner } from '../../../hooks/useIsOwner';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { formatMoneyShort, formatTimeOfDay } from '../../../localization';
import { Card, IconAction, ListRow, SectionHeading, useConfirm } from '../../../widgets';

/** A day's payouts. The owner can remove one that was entered by mistake. */
export const PayoutList = ({ payouts }) => {
  const { t } = useTranslation('reports');
  const context = useStoreContext();
  const isOwner = useIsOwner();
  const confirm = useConfirm();
  const [reversePayout] = useAsyncAction(async ({ id, note, amountPaise }) => {
    const isConfirmed = await confirm({
      title: t('payout.reverseTitle', { note }),
      message: t('payout.reverseMessage', { amountPaise }),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await reverseCashPayout(context, { payoutId: id });
    }
  });

  return (
    <>
      <SectionHeading title={t('dayEnd.cashFlows.payout')} />
      <Card isFlush>
        {payouts.map(payout => {
          const isReversed = payout.reversedAt !== null;
          return (
            <ListRow
              key={payout.id}
              title={payout.note}
              subtitle={formatTimeOfDay(payout.createdAt)}
              value={formatMoneyShort(payout.amountPaise)}
              isMuted={isReversed}
              tag={isReversed ? { label: t('payout.reversed') } : null}
              trailing={
                isOwner &&
                !isReversed && (
                  <IconAction
                    icon="trash-can-outline"
                    label={t('payout.reverse', { note: payout.note })}
                    onPress={() => reversePayout(payout)}
                  />
                )
              }
            />
          );
        })}
      </Card>
    </>
  );
};
