import { useTranslation } from 'react-i18next';

import { getStockedMedicine } from '../../../database/medicines';
import { haveSameBatch } from '../../../domain/cart';
import { useCartActions } from '../../../hooks/useCart';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useToday } from '../../../hooks/useToday';
import { formatQuantity, joinDetails } from '../../../localization';
import { AppIcon, AppText, Banner, BottomSheet, Card, ListRow, QueryView } from '../../../widgets';
import { describeBatchNo, describeExpiry, describePrice } from '../../shared/batchText';

/** Changes the batch of `line`. Expired batches are listed but cannot be chosen. */
export const BatchSheet = ({ line, notice, onClose }) => {
  const { t } = useTranslation('billing');
  const today = useToday();
  const { changeLineBatch } = useCartActions();
  const query = useLiveQuery(
    database => getStockedMedicine(database, { medicineId: line.medicineId, today }),
    [line.medicineId, today]
  );

  const selectBatch = batch => {
    changeLineBatch({ lineId: line.id, batch });
    onClose();
  };

  const renderBatch = batch => {
    const isSelected = haveSameBatch(batch, line);
    return (
      <ListRow
        key={batch.key}
        leading={
          <AppIcon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'secondaryText'}
          />
        }
        title={describeBatchNo(batch, t)}
        subtitle={joinDetails(describeExpiry(batch.expiry, t), describePrice(batch, t))}
        tag={
          batch.isExpired
            ? { label: t('search.expired'), tone: 'danger', icon: 'cancel' }
            : { label: formatQuantity(batch.quantity, { ...line, ...batch }), tone: 'success' }
        }
        isSelected={isSelected}
        isMuted={batch.isExpired}
        onPress={batch.isExpired ? undefined : () => selectBatch(batch)}
      />
    );
  };

  return (
    <BottomSheet title={line.name} onClose={onClose}>
      {notice && <Banner message={notice} />}
      <QueryView query={query}>
        {({ batches }) =>
          batches.length > 0 ? (
            <Card isFlush>{batches.map(renderBatch)}</Card>
          ) : (
            <AppText color="secondaryText">{t('errors.outOfStock', { name: line.name })}</AppText>
          )
        }
      </QueryView>
    </BottomSheet>
  );
};
