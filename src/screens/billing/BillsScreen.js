import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listBills } from '../../database/bills';
import { useIsTablet } from '../../hooks/useIsTablet';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { colors, spacing } from '../../theme';
import {
  AppText,
  EmptyState,
  FloatingAction,
  QueryList,
  Screen,
  SearchField,
  TwoPane,
} from '../../widgets';
import { InvoicePane } from '../invoices/InvoicePane';
import { BillDateFilter } from '../shared/BillDateFilter';
import { BillRow } from '../shared/BillRow';

/** Every bill, newest first and grouped by day. A tablet shows the invoice beside the list. */
export const BillsScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation('billing');
  const today = useToday();
  const isTablet = useIsTablet();
  const [searchText, setSearchText] = useState('');
  const [date, setDate] = useState(null);
  const [selectedBillId, setSelectedBillId] = useState(null);
  // The tab stays mounted, so each link to it arrives as new `params`.
  const [appliedParams, setAppliedParams] = useState(null);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setDate(params.date);
    setSearchText('');
  }
  const query = usePagedQuery(
    (database, page) =>
      listBills(database, { query: searchText, today, startDate: date, endDate: date, ...page }),
    [date, searchText, today]
  );

  const openNewBill = () => navigation.navigate(RouteName.NEW_BILL);
  const openBill = useCallback(
    billId =>
      isTablet ? setSelectedBillId(billId) : navigation.navigate(RouteName.INVOICE, { billId }),
    [isTablet, navigation]
  );

  const renderBill = ({ item, index }) => (
    <>
      {item.businessDate !== query.data[index - 1]?.businessDate && (
        <AppText variant="smallStrong" color="secondaryText" role="heading" style={styles.day}>
          {formatRelativeDate(item.businessDate, today)}
        </AppText>
      )}
      <BillRow bill={item} isSelected={isTablet && item.id === selectedBillId} onPress={openBill} />
    </>
  );

  const list = (
    <Screen
      title={t('bills.title')}
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('bills.search')}
          />
          <BillDateFilter date={date} today={today} onChange={setDate} />
        </>
      }
      floatingAction={
        query.data?.length > 0 && <FloatingAction label={t('title')} onPress={openNewBill} />
      }
    >
      <QueryList
        query={query}
        searchText={searchText}
        isFiltered={date !== null}
        renderItem={renderBill}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t('bills.emptyTitle')}
            message={t('bills.emptyMessage')}
            actionLabel={t('title')}
            onAction={openNewBill}
          />
        }
      />
    </Screen>
  );

  return (
    <TwoPane
      list={list}
      detail={selectedBillId && <InvoicePane key={selectedBillId} billId={selectedBillId} />}
      placeholder={{ icon: 'receipt-text-outline', title: t('bills.choose') }}
    />
  );
};

const styles = StyleSheet.create({
  day: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
});
