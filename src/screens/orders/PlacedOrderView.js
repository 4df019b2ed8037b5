import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { reorderUndelivered } from '../../database/orders';
import { getBusinessDate } from '../../domain/dates';
import { getItemKey } from '../../domain/orders';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreContext } from '../../hooks/useStoreContext';
import { formatCalendarDate, formatMoneyShort } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { spacing } from '../../theme';
import { ActionMenu, Button, Card, ListRow, QueryList, Screen } from '../../widgets';

import { OrderLineRow } from './OrderLineRow';
import { getStatusTag } from './orderText';
import { ReceiveSheet } from './ReceiveSheet';
import { useOrderActions } from './useOrderActions';

/** An order that is sent, received or cancelled. `onOpenOrder` shows the draft that reorders it. */
export const PlacedOrderView = ({ order, onOpenOrder }) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const context = useStoreContext();
  const [isReceiving, setIsReceiving] = useState(false);
  const { status, lines, purchase } = order;
  const actions = useOrderActions(order, lines);
  const isSent = status === 'sent';
  const reorderableCount = lines.filter(line => line.isReorderable).length;

  const [orderAgain, isReordering] = useAsyncAction(async () => {
    const draftId = await reorderUndelivered(context, { orderId: order.id });
    onOpenOrder(draftId ?? order.id);
  });
  const linkPurchase = purchaseId => {
    setIsReceiving(false);
    actions.save({ status: 'received', purchaseId });
  };

  const menu = (
    <ActionMenu
      actions={[
        { label: t('order.resendWhatsApp'), icon: 'whatsapp', onPress: actions.sendByWhatsApp },
        actions.shareAction,
        {
          label: t('order.reopen'),
          icon: 'pencil-outline',
          onPress: () => actions.save({ status: 'draft', sentAt: null }),
        },
        actions.cancelAction,
      ]}
    />
  );
  const footer = isSent ? (
    <Button
      icon="package-variant-closed"
      label={t('order.receive')}
      onPress={() => setIsReceiving(true)}
    />
  ) : (
    reorderableCount > 0 && (
      <Button
        label={t('order.orderAgain', { count: reorderableCount })}
        isBusy={isReordering}
        onPress={orderAgain}
      />
    )
  );
  const header = (
    <Card isFlush style={styles.header}>
      <ListRow
        icon="clipboard-list-outline"
        title={t('common:counts.item', { count: lines.length })}
        subtitle={order.sentAt && t('order.sentOn', { date: getBusinessDate(order.sentAt) })}
        tag={getStatusTag(status, t)}
      />
      {purchase && (
        <ListRow
          hasChevron
          icon="file-document-outline"
          title={t('order.purchase', { invoiceNo: purchase.invoiceNo })}
          subtitle={formatCalendarDate(purchase.invoiceDate)}
          value={formatMoneyShort(purchase.totalPaise)}
          onPress={() =>
            navigation.navigate(RouteName.PURCHASE_EDITOR, { purchaseId: purchase.id })
          }
        />
      )}
    </Card>
  );

  return (
    <Screen
      title={order.supplier?.name ?? t('unassigned')}
      actions={isSent && menu}
      footer={footer}
    >
      <QueryList
        query={{ data: lines }}
        keyExtractor={getItemKey}
        ListHeaderComponent={header}
        renderItem={({ item }) => <OrderLineRow line={item} isReceived={status === 'received'} />}
      />
      {isReceiving && (
        <ReceiveSheet order={order} onLink={linkPurchase} onClose={() => setIsReceiving(false)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { margin: spacing.lg },
});
