import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { searchCustomers } from '../../../database/customers';
import { addMonths, getStartOfDate } from '../../../domain/dates';
import { useIsOwner } from '../../../hooks/useIsOwner';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useToday } from '../../../hooks/useToday';
import {
  formatCalendarDate,
  formatDayAndMonth,
  formatMoneyShort,
  joinDetails,
} from '../../../localization';
import { RouteName } from '../../../navigation/routeNames';
import { colors, spacing } from '../../../theme';
import { Button, EmptyState, ListRow, QueryList, SummaryPanel } from '../../../widgets';
import { getDuesTag } from '../duesTag';

const YEARLESS_MONTH_COUNT = 6;

const formatLastBill = (instant, today) =>
  instant > getStartOfDate(addMonths(today, -YEARLESS_MONTH_COUNT))
    ? formatDayAndMonth(instant)
    : formatCalendarDate(instant);

const OutstandingHeader = ({ summary: { outstandingPaise, debtorCount, advancePaise } }) => {
  const { t } = useTranslation('customers');
  const caption = joinDetails(
    debtorCount > 0 ? t('buyers.debtors', { count: debtorCount }) : t('buyers.noDebtors'),
    advancePaise > 0 && t('buyers.advances', { amountPaise: advancePaise })
  );
  return (
    <View style={styles.header}>
      <SummaryPanel
        label={t('buyers.outstanding')}
        value={formatMoneyShort(outstandingPaise)}
        captions={[caption]}
      />
    </View>
  );
};

const NoBuyersState = ({ onAdd }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  return (
    <EmptyState
      icon="account-heart-outline"
      title={t('buyers.emptyTitle')}
      message={t('buyers.emptyMessage')}
      actionLabel={t('buyers.add')}
      onAction={onAdd}
    >
      {isOwner && (
        <Button
          variant="text"
          label={t('buyers.import')}
          onPress={() => navigation.navigate(RouteName.IMPORT, { kind: 'customers' })}
        />
      )}
    </EmptyState>
  );
};

/** The customers of a `listing` with their dues, under the store's total from `summary`. */
export const BuyerList = ({ searchText, listing, summary, selectedId, onSelect, onAdd }) => {
  const { t } = useTranslation('customers');
  const today = useToday();
  const query = usePagedQuery(
    (database, page) => searchCustomers(database, { query: searchText, listing, ...page }),
    [listing, searchText]
  );
  const hasHeader = summary && query.data?.length > 0 && !searchText && listing !== 'archived';

  const renderBuyer = ({ item: customer }) => (
    <ListRow
      title={customer.name}
      subtitle={joinDetails(
        customer.phone,
        customer.lastBillAt &&
          t('buyers.lastBill', { date: formatLastBill(customer.lastBillAt, today) })
      )}
      tag={getDuesTag(customer, t)}
      isSelected={customer.id === selectedId}
      onPress={() => onSelect(customer.id)}
    />
  );

  return (
    <QueryList
      query={query}
      searchText={searchText}
      ListHeaderComponent={hasHeader ? <OutstandingHeader summary={summary} /> : null}
      renderItem={renderBuyer}
      empty={<NoBuyersState onAdd={onAdd} />}
    />
  );
};

const styles = StyleSheet.create({
  header: { padding: spacing.lg, borderBottomWidth: 1, borderColor: colors.border },
});
