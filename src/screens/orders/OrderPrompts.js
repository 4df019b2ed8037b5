import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { countUnorderedMedicines } from '../../database/orderGeneration';
import { dismissShortage, listOpenShortages } from '../../database/shortages';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useToday } from '../../hooks/useToday';
import { formatDateTime } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { spacing } from '../../theme';
import { AppText, Banner, BottomSheet, Card, IconAction, ListRow, Stack } from '../../widgets';

const ShortagesSheet = ({ shortages, onClose }) => {
  const { t } = useTranslation('orders');
  const context = useStoreContext();
  const [dismiss] = useAsyncAction(async shortageId => {
    await dismissShortage(context, { shortageId });
    if (shortages.length === 1) {
      onClose();
    }
  });
  return (
    <BottomSheet title={t('shortages.sheetTitle')} onClose={onClose}>
      <AppText color="secondaryText">{t('shortages.hint')}</AppText>
      <Card isFlush>
        {shortages.map(({ id, name, createdAt }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatDateTime(createdAt)}
            trailing={
              <IconAction
                icon="trash-can-outline"
                color="secondaryText"
                label={t('shortages.dismiss', { name })}
                onPress={() => dismiss(id)}
              />
            }
          />
        ))}
      </Card>
    </BottomSheet>
  );
};

/** What the next Generate would order, and the way to the suggested reorder levels. */
export const OrderPrompts = () => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const today = useToday();
  const [isListingShortages, setIsListingShortages] = useState(false);
  const { data: shortages = [] } = useLiveQuery(database => listOpenShortages(database), []);
  const { data: lowCount } = useLiveQuery(
    database => countUnorderedMedicines(database, { today }),
    [today]
  );
  return (
    <Stack style={styles.prompts}>
      {lowCount > 0 && (
        <Banner
          icon="trending-down"
          title={t('pending', { count: lowCount })}
          message={t('pendingHint')}
        />
      )}
      <Card isFlush>
        {shortages.length > 0 && (
          <ListRow
            hasChevron
            icon="account-voice"
            title={t('shortages.title', { count: shortages.length })}
            onPress={() => setIsListingShortages(true)}
          />
        )}
        <ListRow
          hasChevron
          icon="chart-line"
          title={t('suggestions.title')}
          subtitle={t('suggestions.summary')}
          onPress={() => navigation.navigate(RouteName.REORDER_SUGGESTIONS)}
        />
      </Card>
      {isListingShortages && (
        <ShortagesSheet shortages={shortages} onClose={() => setIsListingShortages(false)} />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  prompts: { padding: spacing.lg },
});
