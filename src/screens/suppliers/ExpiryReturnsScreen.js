import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listReturnGroups } from '../../database/supplierReturns';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useToday';
import { formatMoneyShort, joinDetails } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { ListRow, QueryList, Screen, TwoPane } from '../../widgets';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

import { NothingToReturnState, ReturnPane } from './ReturnPane';
import { DEFAULT_RETURN_DAY_COUNT, ReturnWindowChips } from './ReturnWindowChips';

const ReturnGroups = ({ dayCount, toolbar, navigation }) => {
  const { t } = useTranslation('suppliers');
  const today = useToday();
  const isTablet = useIsTablet();
  const [selectedGroup, setSelectedGroup] = useState(null);
  const groups = useLiveQuery(
    database => listReturnGroups(database, { today, dayCount }),
    [today, dayCount]
  );
  const openGroup = group =>
    isTablet
      ? setSelectedGroup(group)
      : navigation.push(RouteName.EXPIRY_RETURNS, { supplierId: group.supplierId, dayCount });

  const renderGroup = ({ item: group }) => (
    <ListRow
      hasChevron
      title={group.supplierName ?? t('returns.unknownSupplier')}
      subtitle={joinDetails(
        t('returns.batches', { count: group.batchCount }),
        group.expiredCount > 0 && t('returns.expiredCount', { count: group.expiredCount })
      )}
      value={formatMoneyShort(group.valuePaise)}
      valueCaption={t('returns.atMrp')}
      isSelected={isTablet && group.id === selectedGroup?.id}
      onPress={() => openGroup(group)}
    />
  );
  return (
    <TwoPane
      placeholder={{ icon: 'package-variant', title: t('returns.select') }}
      list={
        <Screen title={t('returns.title')} toolbar={toolbar}>
          <QueryList query={groups} renderItem={renderGroup} empty={<NothingToReturnState />} />
        </Screen>
      }
      detail={
        selectedGroup && (
          <ReturnPane
            key={selectedGroup.id}
            supplierId={selectedGroup.supplierId}
            dayCount={dayCount}
          />
        )
      }
    />
  );
};

/** Expiring stock by supplier, or the batches of `supplierId`, which is null for no supplier. */
export const ExpiryReturnsScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation('suppliers');
  const [dayCount, setDayCount] = useState(params?.dayCount ?? DEFAULT_RETURN_DAY_COUNT);
  const toolbar = <ReturnWindowChips value={dayCount} onChange={setDayCount} />;
  return (
    <OwnerOnlyScreen title={t('returns.title')}>
      {params?.supplierId === undefined ? (
        <ReturnGroups dayCount={dayCount} toolbar={toolbar} navigation={navigation} />
      ) : (
        <ReturnPane supplierId={params.supplierId} dayCount={dayCount} toolbar={toolbar} />
      )}
    </OwnerOnlyScreen>
  );
};
