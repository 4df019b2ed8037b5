import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBatch, listBatchMovements } from '../../database/batches';
import { getRow } from '../../database/rows';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import { sizes } from '../../theme';
import {
  ActionMenu,
  Button,
  EmptyState,
  FieldRow,
  IconAction,
  QueryList,
  QueryView,
  Screen,
} from '../../widgets';

import { BatchSummary } from './batch/BatchSummary';
import { CountSheet } from './batch/CountSheet';
import { EditBatchSheet } from './batch/EditBatchSheet';
import { MovementRow } from './batch/MovementRow';
import { PackSizeSheet } from './batch/PackSizeSheet';
import { WriteOffSheet } from './batch/WriteOffSheet';
import { formatBatchTitle, getBatchUnits } from './stockLabels';

const SHEETS = {
  count: CountSheet,
  writeOff: WriteOffSheet,
  edit: EditBatchSheet,
  packSize: PackSizeSheet,
};

const getBatchDetail = async (database, options) => {
  const batch = await getBatch(database, options);
  const medicine = batch && (await getRow(database, 'medicines', batch.medicineId));
  return medicine && { batch, medicine };
};

const listMovements = async (database, { batchId, today, ...page }) => {
  const batch = await getBatch(database, { batchId, today });
  return listBatchMovements(database, { batchIds: batch?.rows.map(row => row.id) ?? [], ...page });
};

/** One batch: its stock, the corrections that it allows, and every movement. */
export const BatchScreen = ({ navigation, route }) => {
  const { batchId } = route.params;
  const { t } = useTranslation('inventory');
  const today = useToday();
  const [sheetName, setSheetName] = useState(null);
  const query = useLiveQuery(
    database => getBatchDetail(database, { batchId, today }),
    [batchId, today]
  );
  const movements = usePagedQuery(
    (database, page) => listMovements(database, { batchId, today, ...page }),
    [batchId, today]
  );
  const { batch, medicine } = query.data ?? {};
  const hasStock = batch?.quantity > 0;
  const OpenSheet = SHEETS[sheetName];

  return (
    <Screen
      title={batch ? formatBatchTitle(batch) : t('common:labels.batch')}
      subtitle={medicine?.name}
      hasSyncStatus={false}
      actions={
        batch && (
          <>
            <IconAction
              icon="pencil-outline"
              label={t('batch.edit')}
              onPress={() => setSheetName('edit')}
            />
            <ActionMenu
              title={formatBatchTitle(batch)}
              actions={[
                hasStock && {
                  label: t('packSize.title'),
                  icon: 'swap-horizontal',
                  onPress: () => setSheetName('packSize'),
                },
              ]}
            />
          </>
        )
      }
      footer={
        batch && (
          <FieldRow>
            {hasStock && (
              <Button
                variant="dangerOutline"
                label={t('writeOff.open')}
                onPress={() => setSheetName('writeOff')}
              />
            )}
            <Button label={t('count.title')} onPress={() => setSheetName('count')} />
          </FieldRow>
        )
      }
    >
      <QueryView query={query}>
        {detail => (
          <QueryList
            query={movements}
            contentContainerStyle={styles.content}
            ListHeaderComponent={<BatchSummary {...detail} />}
            empty={
              <EmptyState
                icon="cloud-sync-outline"
                tone="neutral"
                message={t('batch.noMovements')}
              />
            }
            renderItem={({ item }) => (
              <MovementRow movement={item} units={getBatchUnits(medicine, batch)} />
            )}
          />
        )}
      </QueryView>
      {OpenSheet && batch && (
        <OpenSheet
          {...{ batch, medicine }}
          onMove={targetBatchId => navigation.setParams({ batchId: targetBatchId })}
          onClose={() => setSheetName(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth },
});
