import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

import { OrderPane } from './OrderPane';

export const OrderScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation('orders');
  const [editedLines, setEditedLines] = useState(null);
  return (
    <OwnerOnlyScreen title={t('order.title')}>
      <OrderPane
        key={params.orderId}
        orderId={params.orderId}
        editedLines={editedLines}
        onEditLines={setEditedLines}
        onOpenOrder={orderId => navigation.setParams({ orderId })}
      />
    </OwnerOnlyScreen>
  );
};
