import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatCount } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { FieldRow, StatTile } from '../../widgets';

/** The two alert counts. Each opens Inventory with the matching filter. */
export const StockAlertTiles = ({ lowStockCount, expiringCount, expiryAlertDays }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <FieldRow>
      <StatTile
        icon="trending-down"
        label={t('lowStock')}
        value={formatCount(lowStockCount)}
        onPress={() => navigation.navigate(RouteName.INVENTORY, { filter: 'low' })}
      />
      <StatTile
        icon="calendar-clock-outline"
        label={t('expiringSoon')}
        value={formatCount(expiringCount)}
        onPress={() =>
          navigation.navigate(RouteName.INVENTORY, {
            filter: 'expiring',
            dayCount: expiryAlertDays,
          })
        }
      />
    </FieldRow>
  );
};
