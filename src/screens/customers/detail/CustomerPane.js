import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCustomer } from '../../../database/customers';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { formatMoneyShort, formatPercent, joinDetails } from '../../../localization';
import { colors, spacing } from '../../../theme';
import { Banner, QueryView, Screen, SegmentedControl, Stack, SummaryPanel } from '../../../widgets';
import { BoughtItemList } from './BoughtItemList';
import { CustomerActions } from './CustomerActions';
import { CustomerBillList } from './CustomerBillList';
import { CustomerFooter } from './CustomerFooter';
import { ShareStatementButton } from './ShareStatementButton';
import { StatementList } from './StatementList';

const LISTS_BY_SECTION = {
  bills: CustomerBillList,
  items: BoughtItemList,
  statement: StatementList,
};

const getBalanceLabel = (duesPaise, t) => {
  if (duesPaise === 0) {
    return t('detail.settled');
  }
  return duesPaise > 0 ? t('detail.dues') : t('detail.advance');
};

const CustomerHistory = ({ customer }) => {
  const { t } = useTranslation('customers');
  const [section, setSection] = useState('bills');
  const { duesPaise, address, gstin, defaultDiscountBasisPoints } = customer;
  const SectionList = LISTS_BY_SECTION[section];

  const terms = joinDetails(
    gstin && `${t('common:labels.gstin')} ${gstin}`,
    defaultDiscountBasisPoints > 0 &&
      t('detail.discount', { discount: formatPercent(defaultDiscountBasisPoints) })
  );
  const header = (
    <Stack style={styles.header}>
      {customer.archivedAt !== null && (
        <Banner tone="neutral" icon="archive-outline" message={t('archive.notice')} />
      )}
      <SummaryPanel
        label={getBalanceLabel(duesPaise, t)}
        value={formatMoneyShort(Math.abs(duesPaise))}
        captions={[address, terms]}
      />
      <SegmentedControl
        value={section}
        onChange={setSection}
        options={Object.keys(LISTS_BY_SECTION).map(value => ({
          value,
          label: t(`detail.${value}`),
        }))}
      />
      {section === 'statement' && <ShareStatementButton customer={customer} />}
    </Stack>
  );

  return <SectionList customer={customer} header={header} />;
};

/** A customer's balance and history: a whole screen on a phone, the detail pane on a tablet. */
export const CustomerPane = ({ customerId }) => {
  const { t } = useTranslation('customers');
  const query = useLiveQuery(database => getCustomer(database, { customerId }), [customerId]);
  const customer = query.data;
  return (
    <Screen
      title={customer?.name ?? t('detail.title')}
      subtitle={customer?.phone}
      hasSyncStatus={false}
      actions={customer && <CustomerActions customer={customer} />}
      footer={customer && <CustomerFooter customer={customer} />}
    >
      <QueryView query={query}>{() => <CustomerHistory customer={customer} />}</QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { padding: spacing.lg, borderBottomWidth: 1, borderColor: colors.border },
});
