import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listStatementEntries } from '../../database/supplierLedger';
import { getSupplier } from '../../database/suppliers';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { RouteName } from '../../navigation/routeNames';
import { spacing } from '../../theme';
import {
  Banner,
  Button,
  EmptyState,
  FieldRow,
  IconAction,
  QueryList,
  QueryView,
  Screen,
  SectionHeading,
  Stack,
} from '../../widgets';
import { HistoryBanner } from '../shared/HistoryBanner';

import { SupplierCreditSheet, SupplierPaymentSheet } from './LedgerSheets';
import { ReturnNoteSheet } from './ReturnNoteSheet';
import { StatementRow } from './StatementRow';
import { SupplierMenu } from './SupplierMenu';
import { SupplierSummary } from './SupplierSummary';
import { useEntryReversal } from './useEntryReversal';

const SupplierAccount = ({ supplier }) => {
  const { t } = useTranslation('suppliers');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const reverseEntry = useEntryReversal();
  const callPhone = useCallPhone();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const supplierId = supplier.id;
  const entries = usePagedQuery(
    (database, page) => listStatementEntries(database, { supplierId, ...page }),
    [supplierId]
  );

  const getReversal = entry =>
    isOwner && !entry.isReversed ? () => reverseEntry(entry) : undefined;
  const openEditor = params => navigation.navigate(RouteName.PURCHASE_EDITOR, params);
  const getEntryAction = entry =>
    ({
      purchase: () => openEditor({ purchaseId: entry.id }),
      return: () => setSheet({ kind: 'return', returnId: entry.id }),
      payment: getReversal(entry),
      credit: getReversal(entry),
    })[entry.kind];

  const actions = (
    <>
      {supplier.phone && (
        <IconAction
          icon="phone-outline"
          label={t('call', { name: supplier.name })}
          onPress={() => callPhone(supplier.phone)}
        />
      )}
      {isOwner && (
        <SupplierMenu supplier={supplier} onAddCredit={() => setSheet({ kind: 'credit' })} />
      )}
    </>
  );
  const footer = (
    <FieldRow>
      <Button
        variant={isOwner ? 'outline' : 'primary'}
        label={t('purchases:list.add')}
        onPress={() => openEditor({ supplierId })}
      />
      {isOwner && (
        <Button label={t('payment.action')} onPress={() => setSheet({ kind: 'payment' })} />
      )}
    </FieldRow>
  );

  return (
    <Screen
      title={supplier.name}
      subtitle={supplier.area}
      hasSyncStatus={false}
      actions={actions}
      footer={footer}
    >
      <HistoryBanner />
      <QueryList
        query={entries}
        ListHeaderComponent={
          <Stack style={styles.header}>
            {supplier.archivedAt !== null && (
              <Banner tone="neutral" icon="archive-outline" message={t('archive.notice')} />
            )}
            <SupplierSummary supplier={supplier} />
            <SectionHeading title={t('statement.title')} />
          </Stack>
        }
        renderItem={({ item }) => <StatementRow entry={item} onPress={getEntryAction(item)} />}
        empty={
          <EmptyState icon="book-open-outline" tone="neutral" message={t('statement.empty')} />
        }
      />
      {sheet?.kind === 'payment' && (
        <SupplierPaymentSheet supplier={supplier} onClose={closeSheet} />
      )}
      {sheet?.kind === 'credit' && <SupplierCreditSheet supplier={supplier} onClose={closeSheet} />}
      {sheet?.kind === 'return' && (
        <ReturnNoteSheet returnId={sheet.returnId} onClose={closeSheet} />
      )}
    </Screen>
  );
};

/** A supplier's balance and statement, as a screen or beside the list. */
export const SupplierPane = ({ supplierId }) => {
  const { t } = useTranslation('suppliers');
  const query = useLiveQuery(database => getSupplier(database, { supplierId }), [supplierId]);
  return query.data ? (
    <SupplierAccount supplier={query.data} />
  ) : (
    <Screen title={t('note.supplier')}>
      <QueryView query={query} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
});
