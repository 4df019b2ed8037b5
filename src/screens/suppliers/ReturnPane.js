import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRow } from '../../database/rows';
import { listReturnableBatches } from '../../database/supplierReturns';
import { isExpired } from '../../domain/dates';
import { estimateCredit, sumCredits } from '../../domain/supplierReturns';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { useToday } from '../../hooks/useToday';
import { formatMoneyShort } from '../../localization';
import { Button, EmptyState, QueryList, Screen } from '../../widgets';

import { ReturnBatchCard } from './ReturnBatchCard';
import { ReturnNoteSheet } from './ReturnNoteSheet';
import { SaveReturnSheet } from './SaveReturnSheet';
import { SupplierPickerSheet } from './SupplierPickerSheet';

export const NothingToReturnState = () => {
  const { t } = useTranslation('suppliers');
  return (
    <EmptyState
      icon="package-variant"
      title={t('returns.empty.title')}
      message={t('returns.empty.message')}
    />
  );
};

/** Picks the batches to send back to `supplierId`, which is null for stock of unknown origin. */
export const ReturnPane = ({ supplierId, dayCount, toolbar }) => {
  const { t } = useTranslation('suppliers');
  const today = useToday();
  const { gstScheme } = useStoreProfile();
  const [quantitiesById, setQuantitiesById] = useState({});
  // `{supplier}` while confirming, with null until one is picked; then `{returnId}`.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const { data: supplier = null } = useLiveQuery(
    database => getRow(database, 'suppliers', supplierId),
    [supplierId]
  );
  const batches = useLiveQuery(
    database => listReturnableBatches(database, { supplierId, today, dayCount }),
    [supplierId, today, dayCount]
  );

  const lines = (batches.data ?? []).map(batch => {
    // Stock that can still be sold goes back only if the owner ticks it.
    const defaultQuantity = isExpired(batch.expiry, today) ? batch.quantity : 0;
    const quantity = Math.min(quantitiesById[batch.id] ?? defaultQuantity, batch.quantity);
    const creditPaise = estimateCredit(batch, quantity, gstScheme);
    return { batchId: batch.id, batch, quantity, creditPaise };
  });
  const selectedLines = lines.filter(line => line.quantity > 0);
  const creditPaise = sumCredits(selectedLines);

  const showSavedReturn = returnId => {
    setQuantitiesById({});
    setSheet({ returnId });
  };

  const footer = lines.length > 0 && (
    <Button
      label={t('returns.review', { count: selectedLines.length })}
      amount={creditPaise ? formatMoneyShort(creditPaise) : undefined}
      disabledReason={selectedLines.length === 0 ? t('returns.noneSelected') : undefined}
      onPress={() => setSheet({ supplier })}
    />
  );
  return (
    <Screen
      title={supplierId ? supplier?.name : t('returns.unknownSupplier')}
      subtitle={t('returns.title')}
      hasSyncStatus={false}
      toolbar={toolbar}
      footer={footer}
    >
      <QueryList
        isCards
        query={{ ...batches, data: lines }}
        keyExtractor={line => line.batchId}
        empty={<NothingToReturnState />}
        renderItem={({ item: line }) => (
          <ReturnBatchCard
            line={line}
            today={today}
            onChange={quantity =>
              setQuantitiesById(current => ({ ...current, [line.batchId]: quantity }))
            }
          />
        )}
      />
      {sheet?.supplier === null && (
        <SupplierPickerSheet
          title={t('returns.chooseSupplier')}
          onSelect={pickedSupplier => setSheet({ supplier: pickedSupplier })}
          onClose={closeSheet}
        />
      )}
      {sheet?.supplier && (
        <SaveReturnSheet
          supplier={sheet.supplier}
          lines={selectedLines}
          onSaved={showSavedReturn}
          onClose={closeSheet}
        />
      )}
      {sheet?.returnId && <ReturnNoteSheet returnId={sheet.returnId} onClose={closeSheet} />}
    </Screen>
  );
};
