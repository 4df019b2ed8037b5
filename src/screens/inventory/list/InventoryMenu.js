import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOwner } from '../../../hooks/useIsOwner';
import { RouteName } from '../../../navigation/routeNames';
import { ActionMenu } from '../../../widgets';

import { StockValueSheet } from './StockValueSheet';

/** The actions on the inventory as a whole. */
export const InventoryMenu = ({ style }) => {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const [isValueOpen, setIsValueOpen] = useState(false);

  return (
    <>
      <ActionMenu
        style={style}
        title={t('list.title')}
        actions={[
          { label: t('value.title'), icon: 'currency-inr', onPress: () => setIsValueOpen(true) },
          isOwner && {
            label: t('tax.title'),
            icon: 'percent-outline',
            onPress: () => navigation.navigate(RouteName.BULK_TAX),
          },
          isOwner && {
            label: t('list.import'),
            icon: 'file-import-outline',
            onPress: () => navigation.navigate(RouteName.IMPORT, { kind: 'stock' }),
          },
          {
            label: t('alerts.title'),
            icon: 'bell-outline',
            onPress: () => navigation.navigate(RouteName.ALERT_SETTINGS),
          },
        ]}
      />
      {isValueOpen && <StockValueSheet onClose={() => setIsValueOpen(false)} />}
    </>
  );
};
