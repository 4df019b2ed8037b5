import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../localization';
import { AppIcon, AppText, Card, Inline, Tag } from '../../../widgets';
import { formatRupees } from '../reportFormats';

import { HOUR_MS, formatAge } from './formatAge';

// After this long without a sync, a store probably has bills that the server lacks.
const STALE_AGE_MS = HOUR_MS;

const getSyncTag = (lastSyncedAt, generatedAt, now, t) => {
  if (lastSyncedAt === null) {
    return { label: t('dashboard.neverSynced'), tone: 'warning', icon: 'cloud-off-outline' };
  }
  const label = t('dashboard.synced', { age: formatAge(now - lastSyncedAt) });
  return generatedAt - lastSyncedAt < STALE_AGE_MS
    ? { label, tone: 'neutral', icon: 'cloud-check-outline' }
    : { label, tone: 'warning', icon: 'cloud-alert-outline' };
};

const getCountTag = (key, count, alertTag, t) => ({
  label: t(`dashboard.${key}`, { count }),
  ...(count > 0 && alertTag),
});

/** One store's sales, stock alerts and last sync, as the server had them at `generatedAt`. */
export const StoreCard = ({ store, generatedAt, now, isOpen, onPress }) => {
  const { t } = useTranslation('reports');
  const salesText = formatRupees(store.salesPaise);
  const billsText = t('common:counts.bill', { count: store.billCount });
  const syncTag = getSyncTag(store.lastSyncedAt, generatedAt, now, t);
  const alertTags = [
    getCountTag('lowStock', store.lowStockCount, { tone: 'warning', icon: 'trending-down' }, t),
    getCountTag('expiring', store.expiringCount, { tone: 'danger', icon: 'calendar-clock' }, t),
  ];
  const tagLabels = [...alertTags, syncTag].map(tag => tag.label);
  const syncColor = syncTag.tone === 'warning' ? 'warning' : 'secondaryText';

  return (
    <Card label={[store.name, salesText, billsText, ...tagLabels].join(', ')} onPress={onPress}>
      <Inline gap="md" align="flex-start">
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={4}>
            {store.name}
          </AppText>
          <Inline gap="xs">
            <AppIcon name={syncTag.icon} size={16} color={syncColor} />
            <AppText variant="small" color={syncColor} style={styles.texts}>
              {joinDetails(syncTag.label, isOpen && t('dashboard.open'))}
            </AppText>
          </Inline>
        </View>
        <View>
          <AppText variant="title" align="right">
            {salesText}
          </AppText>
          <AppText variant="small" color="secondaryText" align="right">
            {billsText}
          </AppText>
        </View>
      </Inline>
      <Inline>
        <Inline isWrapping style={styles.texts}>
          {alertTags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Inline>
        <AppIcon name="chevron-right" size={22} color="secondaryText" />
      </Inline>
    </Card>
  );
};

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
