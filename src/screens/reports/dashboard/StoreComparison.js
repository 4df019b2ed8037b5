import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sumField } from '../../../domain/money';
import { calculateRatio } from '../../../domain/reportPeriods';
import { formatPercent } from '../../../localization';
import { spacing } from '../../../theme';
import { AppText, Card, Inline, ProgressMeter, Stack } from '../../../widgets';

const MAX_BAR_COUNT = 8;

/** One bar for each of the best-selling `stores`, with its share of all sales. */
export const StoreComparison = ({ stores }) => {
  const { t } = useTranslation('reports');
  const sellingStores = stores
    .filter(store => store.salesPaise > 0)
    .sort((left, right) => right.salesPaise - left.salesPaise);
  if (stores.length < 2 || sellingStores.length === 0) {
    return null;
  }
  const totalPaise = sumField(sellingStores, 'salesPaise');
  const isTruncated = sellingStores.length > MAX_BAR_COUNT;

  return (
    <Card
      title={t('dashboard.comparison')}
      trailing={
        isTruncated && (
          <AppText variant="small" color="secondaryText">
            {t('dashboard.top', { limit: MAX_BAR_COUNT })}
          </AppText>
        )
      }
      style={styles.card}
    >
      {sellingStores.slice(0, MAX_BAR_COUNT).map(({ id, name, salesPaise }) => (
        <Stack key={id} gap="xs">
          <Inline>
            <AppText variant="small" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <AppText variant="smallStrong">
              {formatPercent(calculateRatio(salesPaise, totalPaise), 0)}
            </AppText>
          </Inline>
          <ProgressMeter fraction={salesPaise / totalPaise} label={name} style={styles.bar} />
        </Stack>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.lg },
  name: { flex: 1 },
  bar: { height: 10 },
});
