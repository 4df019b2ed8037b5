import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney, formatQuantity, joinDetails } from '../../../localization';
import { ListRow } from '../../../widgets';
import { describeExpiry } from '../../shared/batchText';

const getStockTag = (medicine, t) => {
  if (medicine.quantity === 0) {
    return medicine.expiredQuantity > 0
      ? { label: t('search.expired'), tone: 'danger', icon: 'cancel' }
      : { label: t('search.outOfStock') };
  }
  const label = formatQuantity(medicine.quantity, medicine);
  return medicine.isLowStock
    ? { label: joinDetails(label, t('search.low')), tone: 'warning' }
    : { label, tone: 'success' };
};

/** A stocked medicine with its price, stock, rack and expiry. `onSelect` receives the medicine. */
export const ItemRow = memo(({ medicine, onSelect }) => {
  const { t } = useTranslation('billing');
  return (
    <ListRow
      title={medicine.name}
      subtitle={joinDetails(
        medicine.manufacturer,
        medicine.rack && t('search.rack', { rack: medicine.rack }),
        describeExpiry(medicine.expiry, t)
      )}
      value={medicine.mrpPaise === null ? undefined : formatMoney(medicine.mrpPaise)}
      tag={getStockTag(medicine, t)}
      isMuted={medicine.quantity === 0}
      onPress={() => onSelect(medicine)}
    />
  );
});
