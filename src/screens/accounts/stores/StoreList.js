import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { hasOwnerRole } from '../../../domain/roles';
import { RouteName } from '../../../navigation/routeNames';
import { selectSession, storeSelected } from '../../../slices/session';
import { Card, IconTile, ListRow } from '../../../widgets';

/** The user's stores, each of which opens on a press, and the ways to add one. */
export const StoreList = ({ onPressRow }) => {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { stores, activeStoreId } = useSelector(selectSession);

  const selectStore = storeId => {
    onPressRow?.();
    dispatch(storeSelected(storeId));
  };
  const openScreen = routeName => {
    onPressRow?.();
    navigation.navigate(routeName);
  };

  return (
    <Card isFlush>
      {stores.map(store => {
        const isActive = store.id === activeStoreId;
        return (
          <ListRow
            key={store.id}
            leading={<IconTile icon="storefront-outline" tone={isActive ? 'primary' : 'neutral'} />}
            title={store.name}
            subtitle={t(`common:roles.${store.role}`)}
            tag={isActive ? { label: t('stores.active'), tone: 'success', icon: 'check' } : null}
            hasChevron={!isActive}
            onPress={isActive ? onPressRow : () => selectStore(store.id)}
          />
        );
      })}
      {stores.some(hasOwnerRole) && (
        <ListRow
          isAction
          title={t('stores.add')}
          onPress={() => openScreen(RouteName.CREATE_STORE)}
        />
      )}
      <ListRow
        isAction
        icon="ticket-confirmation-outline"
        title={t('join.title')}
        onPress={() => openScreen(RouteName.JOIN_STORE)}
      />
    </Card>
  );
};
