import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getHomeSummary } from '../../database/homeSummary';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useReportPrecomputation } from '../../hooks/useReportPrecomputation';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { useToday } from '../../hooks/useToday';
import { RouteName } from '../../navigation/routeNames';
import { spacing } from '../../theme';
import { Button, FieldRow, QueryView, Screen, ScrollBody, Stack } from '../../widgets';
import { StoreSwitcher } from '../accounts/StoreSwitcher';
import { FirstStockCard } from './FirstStockCard';
import { RecentBills } from './RecentBills';
import { SalesCard } from './SalesCard';
import { ShortfallBanner } from './ShortfallBanner';
import { StockAlertTiles } from './StockAlertTiles';

const PHONE_BILL_COUNT = 3;
const TABLET_BILL_COUNT = 7;

const CounterActions = ({ navigation }) => {
  const { t } = useTranslation('home');
  return (
    <>
      <Button
        icon="plus"
        label={t('newBill')}
        onPress={() => navigation.navigate(RouteName.NEW_BILL)}
      />
      <FieldRow>
        <Button
          variant="outline"
          icon="package-variant-plus"
          label={t('addStock')}
          onPress={() => navigation.navigate(RouteName.ADD_STOCK)}
        />
        <Button
          variant="outline"
          icon="camera-outline"
          label={t('scanBill')}
          onPress={() => navigation.navigate(RouteName.SCAN_PURCHASE)}
        />
      </FieldRow>
    </>
  );
};

/** Today's sales, the counter's actions, stock alerts and the latest bills. */
export const HomeScreen = ({ navigation }) => {
  const { expiryAlertDays } = useStoreProfile();
  const today = useToday();
  const isOwner = useIsOwner();
  const isTablet = useIsTablet();
  const billCount = isTablet ? TABLET_BILL_COUNT : PHONE_BILL_COUNT;
  const query = useLiveQuery(
    database => getHomeSummary(database, { today, expiryAlertDays, billCount }),
    [today, expiryAlertDays, billCount]
  );
  useReportPrecomputation();

  return (
    <Screen titleContent={<StoreSwitcher />}>
      <QueryView query={query}>
        {({ dailySales, alerts, recentBills, hasMedicines }) => (
          <ScrollBody isWide={isTablet} contentContainerStyle={isTablet && styles.columns}>
            <Stack style={isTablet && styles.column}>
              <SalesCard
                dailySales={dailySales}
                isLarge={isTablet}
                onPress={() => navigation.navigate(RouteName.BILLS, { date: today })}
              />
              <CounterActions navigation={navigation} />
              <StockAlertTiles {...alerts} expiryAlertDays={expiryAlertDays} />
              {isOwner && <ShortfallBanner />}
            </Stack>
            <Stack gap="sm" style={isTablet && styles.column}>
              {hasMedicines || recentBills.length > 0 ? (
                <RecentBills bills={recentBills} today={today} />
              ) : (
                <FirstStockCard />
              )}
            </Stack>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
