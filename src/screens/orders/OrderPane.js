import { useTranslation } from 'react-i18next';

import { getOrder } from '../../database/orders';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useToday';
import { QueryView, Screen } from '../../widgets';

import { DraftOrderView } from './DraftOrderView';
import { PlacedOrderView } from './PlacedOrderView';

/** An order, as a screen or beside the list. Its parent holds the unsaved `editedLines`. */
export const OrderPane = ({ orderId, editedLines, onEditLines, onOpenOrder }) => {
  const { t } = useTranslation('orders');
  const today = useToday();
  const query = useLiveQuery(database => getOrder(database, { orderId, today }), [orderId, today]);
  const order = query.data;
  if (!order) {
    return (
      <Screen title={t('order.title')}>
        <QueryView query={query} />
      </Screen>
    );
  }
  return order.status === 'draft' ? (
    <DraftOrderView order={order} editedLines={editedLines} onEditLines={onEditLines} />
  ) : (
    <PlacedOrderView order={order} onOpenOrder={onOpenOrder} />
  );
};
