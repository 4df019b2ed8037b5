import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { hasOwnerRole } from '../../domain/roles';
import { selectSession } from '../../slices/session';
import { Card, EmptyState, IconTile, ListRow, Screen, ScrollBody } from '../../widgets';

import { ErrorBanner } from './ErrorBanner';
import { ICONS_BY_KIND } from './importTexts';
import { Introduction } from './Introduction';

const useOtherOwnedStores = () => {
  const { stores, activeStoreId } = useSelector(selectSession);
  return stores.filter(store => store.id !== activeStoreId && hasOwnerRole(store));
};

/** Asks which of the owner's other stores to copy the medicines from. */
export const SourceStoreStep = ({ error, onSelect }) => {
  const { t } = useTranslation('importing');
  const stores = useOtherOwnedStores();
  return (
    <Screen title={t('kinds.catalogue.title')} hasSyncStatus={false}>
      {stores.length === 0 ? (
        <EmptyState
          icon={ICONS_BY_KIND.catalogue}
          title={t('stores.empty.title')}
          message={t('stores.empty.message')}
        />
      ) : (
        <ScrollBody>
          <Introduction
            icon={ICONS_BY_KIND.catalogue}
            heading={t('stores.heading')}
            message={t('stores.message')}
          />
          <ErrorBanner error={error} />
          <Card isFlush>
            {stores.map(store => (
              <ListRow
                key={store.id}
                hasChevron
                leading={<IconTile icon={ICONS_BY_KIND.catalogue} />}
                title={store.name}
                onPress={() => onSelect(store)}
              />
            ))}
          </Card>
        </ScrollBody>
      )}
    </Screen>
  );
};
