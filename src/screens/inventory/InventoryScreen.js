import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsTablet } from '../../hooks/useIsTablet';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { RouteName } from '../../navigation/routeNames';
import { TwoPane } from '../../widgets';

import { InventoryList } from './list/InventoryList';
import { MedicinePane } from './medicine/MedicinePane';

/** The Inventory tab. On a tablet the chosen medicine is shown beside the list. */
export const InventoryScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation('inventory');
  const isTablet = useIsTablet();
  const { expiryAlertDays } = useStoreProfile();
  const [selectedId, setSelectedId] = useState(null);

  // Each link to a filter, even to the same one, opens a fresh list without search text.
  const [link, setLink] = useState({ params, index: 0 });
  if (params && params !== link.params) {
    setLink({ params, index: link.index + 1 });
  }
  const { filter = 'all', dayCount = expiryAlertDays } = link.params ?? {};

  const openMedicine = useCallback(
    ({ id }) =>
      isTablet ? setSelectedId(id) : navigation.navigate(RouteName.MEDICINE, { medicineId: id }),
    [isTablet, navigation]
  );

  return (
    <TwoPane
      placeholder={{ icon: 'pill', title: t('list.chooseMedicine') }}
      list={
        <InventoryList
          key={link.index}
          initialSelection={filter === 'expiring' ? { filter, dayCount } : { filter }}
          selectedId={isTablet ? selectedId : null}
          onSelect={openMedicine}
          onAddStock={addStockParams => navigation.navigate(RouteName.ADD_STOCK, addStockParams)}
        />
      }
      detail={selectedId && <MedicinePane key={selectedId} medicineId={selectedId} />}
    />
  );
};
