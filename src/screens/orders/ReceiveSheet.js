import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listPurchases } from '../../database/purchases';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { RouteName } from '../../navigation/routeNames';
import { AppText, BottomSheet, Card, ListRow, QueryView, SectionHeading } from '../../widgets';
import { PurchaseRow } from '../purchases/PurchaseRow';

const LINKABLE_PURCHASE_COUNT = 10;

/** Opens a purchase filled in from `order`, or passes a recent one to `onLink`. */
export const ReceiveSheet = ({ order, onLink, onClose }) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { supplierId } = order;
  const query = useLiveQuery(
    async database => {
      const rows = await listPurchases(database, { supplierId, limit: LINKABLE_PURCHASE_COUNT });
      return rows.filter(purchase => purchase.lineCount > 0);
    },
    [supplierId]
  );
  const enterBill = () => {
    onClose();
    navigation.navigate(RouteName.PURCHASE_EDITOR, { orderId: order.id });
  };
  return (
    <BottomSheet title={t('order.receive')} onClose={onClose}>
      <Card isFlush>
        <ListRow
          hasChevron
          isAction
          icon="file-document-edit-outline"
          title={t('order.enterBill')}
          subtitle={t('order.enterBillHint')}
          onPress={enterBill}
        />
      </Card>
      <SectionHeading title={t('order.linkPurchase')} />
      <QueryView query={query}>
        {purchases =>
          purchases.length === 0 ? (
            <AppText color="secondaryText">{t('order.noPurchases')}</AppText>
          ) : (
            <Card isFlush>
              {purchases.map(purchase => (
                <PurchaseRow key={purchase.id} purchase={purchase} onPress={onLink} />
              ))}
            </Card>
          )
        }
      </QueryView>
    </BottomSheet>
  );
};
