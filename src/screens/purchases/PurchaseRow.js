import { useTranslation } from 'react-i18next';

import { formatCalendarDate, formatMoneyShort, joinDetails } from '../../localization';
import { ListRow } from '../../widgets';

/** One row of `listPurchases`. */
export const PurchaseRow = ({ purchase, isSelected, onPress }) => {
  const { t } = useTranslation('purchases');
  const isCancelled = purchase.lineCount === 0;
  return (
    <ListRow
      title={purchase.supplierName}
      subtitle={joinDetails(purchase.invoiceNo, formatCalendarDate(purchase.invoiceDate))}
      value={!isCancelled && formatMoneyShort(purchase.totalPaise)}
      valueCaption={!isCancelled && t('common:counts.item', { count: purchase.lineCount })}
      tag={isCancelled ? { label: t('list.cancelled'), tone: 'danger' } : undefined}
      isMuted={isCancelled}
      isSelected={isSelected}
      onPress={() => onPress(purchase.id)}
    />
  );
};
