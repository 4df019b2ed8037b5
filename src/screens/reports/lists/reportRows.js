import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatDayAndMonth, joinDetails } from '../../../localization';
import { RouteName } from '../../../navigation/routeNames';
import { ListRow } from '../../../widgets';
import { formatQuantityWithUnit, formatRupees, getMarginFigures } from '../reportFormats';

const MedicineLinkRow = ({ medicine, ...props }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      title={medicine.name}
      onPress={() => navigation.navigate(RouteName.MEDICINE, { medicineId: medicine.id })}
      {...props}
    />
  );
};

/** A `listItemSales` row. Its figure is the one that the list is ranked by. */
export const ItemSalesRow = ({ item, options: { ranking } }) => {
  const { t } = useTranslation('reports');
  const quantityText = formatQuantityWithUnit(item.quantity, item);
  const salesText = formatRupees(item.grossPaise);
  return ranking === 'sales' ? (
    <MedicineLinkRow medicine={item} subtitle={quantityText} value={salesText} />
  ) : (
    <MedicineLinkRow
      medicine={item}
      subtitle={joinDetails(quantityText, t('items.sales', { amount: salesText }))}
      {...getMarginFigures(item)}
    />
  );
};

/** A `listBillMargins` row. */
export const BillMarginRow = ({ item: bill }) => {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const amount = formatRupees(bill.salesPaise);
  return (
    <ListRow
      title={bill.number}
      subtitle={joinDetails(
        formatDayAndMonth(bill.createdAt),
        bill.buyerName,
        t(bill.returnedPaise > 0 ? 'bills.afterReturns' : 'items.sales', { amount })
      )}
      {...getMarginFigures(bill)}
      onPress={() => navigation.navigate(RouteName.INVOICE, { billId: bill.id })}
    />
  );
};

/** A `listUnsoldStock` row. */
export const UnsoldStockRow = ({ item }) => {
  const { t } = useTranslation('reports');
  return (
    <MedicineLinkRow
      medicine={item}
      subtitle={joinDetails(
        formatQuantityWithUnit(item.quantity, item),
        item.expiry && t('unsold.expiry', { expiry: item.expiry })
      )}
      value={formatRupees(item.mrpPaise)}
      valueCaption={
        item.costPaise === null
          ? t('margin.unknown')
          : t('unsold.cost', { amount: formatRupees(item.costPaise) })
      }
    />
  );
};
