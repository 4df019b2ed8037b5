import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listFrequentMedicines } from '../../../database/frequentMedicines';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import { DividerLine, EmptyState, SectionHeading } from '../../../widgets';
import { ItemRow } from './ItemRow';

const FREQUENT_ITEM_COUNT = 8;

/** The store's best sellers, one tap from the bill. A new store gets a hint to search instead. */
export const FrequentItems = memo(({ onSelect }) => {
  const { t } = useTranslation('billing');
  const today = useToday();
  const { data: medicines = [], isLoading } = useLiveQuery(
    database => listFrequentMedicines(database, { today, limit: FREQUENT_ITEM_COUNT }),
    [today]
  );
  if (isLoading) {
    return null;
  }
  if (medicines.length === 0) {
    return <EmptyState icon="magnify" title={t('search.hintTitle')} message={t('search.hint')} />;
  }

  return (
    <View>
      <SectionHeading title={t('search.frequent')} style={styles.heading} />
      <DividerLine />
      {medicines.map(medicine => (
        <Fragment key={medicine.id}>
          <ItemRow medicine={medicine} onSelect={onSelect} />
          <DividerLine />
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
