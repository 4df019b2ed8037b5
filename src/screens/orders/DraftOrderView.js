import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { moveOrderLine } from '../../database/orders';
import { findSendingProblem, getItemKey } from '../../domain/orders';
import { calculateOrderPackCount } from '../../domain/reorder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { spacing } from '../../theme';
import {
  ActionMenu,
  Button,
  DividerLine,
  ListRow,
  PickerField,
  QueryList,
  Screen,
  useToast,
} from '../../widgets';
import { MedicinePickerSheet } from '../inventory/MedicinePickerSheet';
import { SupplierPickerSheet } from '../suppliers/SupplierPickerSheet';

import { DraftLineRow } from './OrderLineRow';
import { useOrderActions } from './useOrderActions';

/** Edits a draft order. `editedLines` is null until a line changes, and again after a save. */
export const DraftOrderView = ({ order, editedLines, onEditLines }) => {
  const { t } = useTranslation('orders');
  const context = useStoreContext();
  const { showToast } = useToast();
  // `{kind: 'item' | 'supplier'}`, or `{kind: 'move', line}`.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const lines = editedLines ?? order.lines;
  const actions = useOrderActions(order, lines, () => onEditLines(null));
  useUnsavedChangesGuard(editedLines !== null);

  const addLine = line => {
    closeSheet();
    if (lines.some(other => getItemKey(other) === getItemKey(line))) {
      showToast(t('order.alreadyListed', { name: line.name }));
    } else {
      onEditLines([...lines, line]);
    }
  };
  const addMedicine = medicine => {
    const packCount = calculateOrderPackCount(medicine);
    addLine({ medicineId: medicine.id, name: medicine.name, packCount, medicine });
  };
  const removeLine = line => {
    onEditLines(lines.filter(other => other !== line));
    showToast(t('order.removed', { name: line.name }), { onUndo: () => onEditLines(lines) });
  };
  const [moveLine] = useAsyncAction(async supplier => {
    const movedLine = sheet.line;
    await moveOrderLine(context, { orderId: order.id, lines, movedLine, supplierId: supplier.id });
    onEditLines(null);
    closeSheet();
    showToast(t('order.moved', { name: movedLine.name, supplierName: supplier.name }));
  });
  const saveDraft = async () => (await actions.save()) && showToast(t('order.draftSaved'));

  const problemKey = findSendingProblem({ ...order, lines });
  const markSentAction = {
    label: t('order.markSent'),
    icon: 'check',
    onPress: () => actions.save({ status: 'sent' }),
  };
  const menuActions = [
    !problemKey && actions.shareAction,
    !problemKey && markSentAction,
    actions.cancelAction,
  ];
  const footer = (
    <>
      {editedLines && <Button variant="outline" label={t('order.saveDraft')} onPress={saveDraft} />}
      <Button
        icon="whatsapp"
        label={t('order.sendWhatsApp')}
        disabledReason={problemKey ? t(problemKey) : undefined}
        isBusy={actions.isSending}
        onPress={actions.sendByWhatsApp}
      />
    </>
  );

  return (
    <Screen
      title={t('order.draftTitle')}
      subtitle={t('common:counts.item', { count: lines.length })}
      actions={<ActionMenu actions={menuActions} />}
      footer={footer}
    >
      <QueryList
        query={{ data: lines }}
        keyExtractor={getItemKey}
        ListHeaderComponent={
          <View style={styles.header}>
            <PickerField
              label={t('order.supplier')}
              text={order.supplier?.name}
              placeholder={t('unassigned')}
              hint={order.supplier ? undefined : t('order.chooseSupplier')}
              onPress={() => setSheet({ kind: 'supplier' })}
            />
          </View>
        }
        ListFooterComponent={
          <>
            <DividerLine />
            <ListRow
              isAction
              title={t('order.addItem')}
              onPress={() => setSheet({ kind: 'item' })}
            />
          </>
        }
        renderItem={({ item: line }) => (
          <DraftLineRow
            line={line}
            onChange={packCount =>
              onEditLines(lines.map(other => (other === line ? { ...line, packCount } : other)))
            }
            onMove={() => setSheet({ kind: 'move', line })}
            onRemove={() => removeLine(line)}
          />
        )}
      />
      <MedicinePickerSheet
        isVisible={sheet?.kind === 'item'}
        onSelect={addMedicine}
        onCreate={name => addLine({ medicineId: null, name, packCount: 1, medicine: null })}
        onClose={closeSheet}
      />
      {sheet?.kind === 'supplier' && (
        <SupplierPickerSheet
          onSelect={async ({ id }) => (await actions.save({ supplierId: id })) && closeSheet()}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'move' && (
        <SupplierPickerSheet
          title={t('order.moveTitle', { name: sheet.line.name })}
          onSelect={moveLine}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { padding: spacing.lg },
});
