import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { generateOrders } from '../../database/orderGeneration';
import { listOrders, openOrderDraft } from '../../database/orders';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsTablet } from '../../hooks/useIsTablet';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { formatDayAndMonth, joinDetails } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import {
  AppText,
  Button,
  EmptyState,
  FieldRow,
  FilterChips,
  ListRow,
  QueryList,
  Screen,
  TwoPane,
  useConfirmDiscard,
  useToast,
} from '../../widgets';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';
import { SupplierPickerSheet } from '../suppliers/SupplierPickerSheet';

import { OrderPane } from './OrderPane';
import { OrderPrompts } from './OrderPrompts';
import { getStatusTag } from './orderText';

const FILTERS = ['open', 'received', 'cancelled'];
const PREVIEW_LINE_COUNT = 4;

const OrderRow = ({ order, ...props }) => {
  const { t } = useTranslation('orders');
  const names = order.lines.slice(0, PREVIEW_LINE_COUNT).map(line => line.name);
  return (
    <ListRow
      title={order.supplierName ?? t('unassigned')}
      subtitle={joinDetails(
        t('common:counts.item', { count: order.lines.length }),
        formatDayAndMonth(order.sentAt ?? order.createdAt)
      )}
      tag={getStatusTag(order.status, t)}
      {...props}
    >
      <AppText variant="small" color="secondaryText" numberOfLines={1}>
        {names.join(', ')}
      </AppText>
    </ListRow>
  );
};

const OrderList = ({ navigation }) => {
  const { t } = useTranslation('orders');
  const context = useStoreContext();
  const isTablet = useIsTablet();
  const confirmDiscard = useConfirmDiscard();
  const { showToast } = useToast();
  const [filter, setFilter] = useState('open');
  const [selectedId, setSelectedId] = useState(null);
  const [editedLines, setEditedLines] = useState(null);
  const [isPickingSupplier, setIsPickingSupplier] = useState(false);
  const orders = usePagedQuery(
    (database, page) => listOrders(database, { filter, ...page }),
    [filter]
  );

  /** Resolves to true once the order beside the list has no unsaved lines. */
  const dropEditedLines = async () => {
    const isAllowed = editedLines === null || (await confirmDiscard());
    if (isAllowed) {
      setEditedLines(null);
    }
    return isAllowed;
  };
  const openOrder = async orderId => {
    if (!isTablet) {
      navigation.navigate(RouteName.ORDER, { orderId });
    } else if (orderId !== selectedId && (await dropEditedLines())) {
      setSelectedId(orderId);
    }
  };
  const [generate, isGenerating] = useAsyncAction(async () => {
    if (await dropEditedLines()) {
      const count = await generateOrders(context);
      setFilter('open');
      showToast(count > 0 ? t('generated', { count }) : t('nothingToOrder'));
    }
  });
  const [writeOrder] = useAsyncAction(async supplier => {
    const orderId = await openOrderDraft(context, { supplierId: supplier.id });
    setIsPickingSupplier(false);
    await openOrder(orderId);
  });

  const filterOptions = FILTERS.map(value => ({ value, label: t(`filters.${value}`) }));
  const list = (
    <Screen
      title={t('title')}
      toolbar={<FilterChips options={filterOptions} value={filter} onChange={setFilter} />}
      footer={
        <FieldRow>
          <Button
            variant="outline"
            label={t('newOrder')}
            onPress={() => setIsPickingSupplier(true)}
          />
          <Button icon="auto-fix" label={t('generate')} isBusy={isGenerating} onPress={generate} />
        </FieldRow>
      }
    >
      <QueryList
        query={orders}
        isFiltered={filter !== 'open'}
        ListHeaderComponent={filter === 'open' ? <OrderPrompts /> : null}
        empty={
          <EmptyState
            icon="clipboard-list-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        renderItem={({ item }) => (
          <OrderRow
            order={item}
            isSelected={isTablet && item.id === selectedId}
            onPress={() => openOrder(item.id)}
          />
        )}
      />
      {isPickingSupplier && (
        <SupplierPickerSheet onSelect={writeOrder} onClose={() => setIsPickingSupplier(false)} />
      )}
    </Screen>
  );

  return (
    <TwoPane
      list={list}
      placeholder={{ icon: 'clipboard-list-outline', title: t('select') }}
      detail={
        selectedId && (
          <OrderPane
            key={selectedId}
            orderId={selectedId}
            editedLines={editedLines}
            onEditLines={setEditedLines}
            onOpenOrder={setSelectedId}
          />
        )
      }
    />
  );
};

/** The orders to suppliers, and Generate, which drafts them from stock levels and shortages. */
export const OrdersScreen = ({ navigation }) => {
  const { t } = useTranslation('orders');
  return (
    <OwnerOnlyScreen title={t('title')}>
      <OrderList navigation={navigation} />
    </OwnerOnlyScreen>
  );
};
