import { useTranslation } from 'react-i18next';

import { countMedicines, getStockValue } from '../../../database/inventory';
import { useIsOwner } from '../../../hooks/useIsOwner';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useToday } from '../../../hooks/useToday';
import { formatCount, formatMoney } from '../../../localization';
import { Banner, BottomSheet, DividerLine, QueryView, ValueRow } from '../../../widgets';

/** What the stock is worth. The cost is for the owner only, because it gives away the margin. */
export const StockValueSheet = ({ onClose }) => {
  const { t } = useTranslation('inventory');
  const isOwner = useIsOwner();
  const today = useToday();
  const query = useLiveQuery(
    async database => ({
      ...(await getStockValue(database, { today })),
      medicineCount: await countMedicines(database),
    }),
    [today]
  );

  return (
    <BottomSheet title={t('value.title')} onClose={onClose}>
      <QueryView query={query}>
        {value => (
          <>
            <ValueRow isStrong label={t('value.atMrp')} value={formatMoney(value.mrpPaise)} />
            {isOwner && <ValueRow label={t('value.atCost')} value={formatMoney(value.costPaise)} />}
            {isOwner && value.uncostedBatchCount > 0 && (
              <Banner message={t('value.uncosted', { count: value.uncostedBatchCount })} />
            )}
            <DividerLine />
            <ValueRow label={t('value.medicines')} value={formatCount(value.medicineCount)} />
            <ValueRow
              label={t('value.expired')}
              value={formatMoney(value.expiredMrpPaise)}
              color={value.expiredMrpPaise > 0 ? 'danger' : undefined}
            />
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
};
