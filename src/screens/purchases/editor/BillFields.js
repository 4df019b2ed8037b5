import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchDraftLines } from '../../../database/purchaseMatching';
import { getRow } from '../../../database/rows';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsHistoryDownloading } from '../../../hooks/useIsHistoryDownloading';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useToday } from '../../../hooks/useToday';
import { MAX_INVOICE_NO_LENGTH } from '../../../purchasing/parsedDraft';
import { Banner, DateField, FieldRow, PickerField, Stack, TextField } from '../../../widgets';
import { SupplierPickerSheet } from '../../suppliers/SupplierPickerSheet';

/** The supplier, number and date of the bill. `errors` maps a field to a message key. */
export const BillFields = ({ draft, errors, repeatedPurchase, actions }) => {
  const { t } = useTranslation('purchases');
  const { database } = useStoreContext();
  const today = useToday();
  const isHistoryDownloading = useIsHistoryDownloading();
  const [isPicking, setIsPicking] = useState(false);
  const { supplierId, printedSupplier } = draft;
  const { data: supplier } = useLiveQuery(
    storeDatabase => getRow(storeDatabase, 'suppliers', supplierId),
    [supplierId]
  );

  // The chosen supplier's remembered corrections may match more lines.
  const [chooseSupplier] = useAsyncAction(async ({ id }) => {
    const lines = await matchDraftLines(database, { lines: draft.lines, supplierId: id, today });
    actions.setFields({ supplierId: id, lines });
    setIsPicking(false);
  });

  const getError = field => errors[field] && t(errors[field]);
  const isUnread = value => Boolean(printedSupplier) && !value;
  const supplierWarning = printedSupplier?.name
    ? t('editor.unknownSupplier', { name: printedSupplier.name })
    : t('editor.unread');
  const FieldGroup = useIsTablet() ? FieldRow : Stack;
  return (
    <>
      <FieldGroup>
        <PickerField
          label={t('fields.supplier')}
          text={supplier?.name}
          error={getError('supplierId')}
          warning={isUnread(supplierId) && supplierWarning}
          isHighlighted={isUnread(supplierId)}
          onPress={() => setIsPicking(true)}
        />
        <FieldRow>
          <TextField
            label={t('fields.invoiceNo')}
            value={draft.invoiceNo}
            error={getError('invoiceNo')}
            warning={isUnread(draft.invoiceNo) && t('editor.unread')}
            isHighlighted={isUnread(draft.invoiceNo) || Boolean(repeatedPurchase)}
            autoCapitalize="characters"
            maxLength={MAX_INVOICE_NO_LENGTH}
            returnKeyType="done"
            onChange={invoiceNo => actions.setFields({ invoiceNo })}
          />
          <DateField
            label={t('fields.invoiceDate')}
            value={draft.invoiceDate}
            error={getError('invoiceDate')}
            warning={isUnread(draft.invoiceDate) && t('editor.unread')}
            isHighlighted={isUnread(draft.invoiceDate)}
            maximumDate={today}
            onChange={invoiceDate => actions.setFields({ invoiceDate })}
          />
        </FieldRow>
      </FieldGroup>
      {repeatedPurchase && <Banner message={t('editor.repeated', repeatedPurchase)} />}
      {isHistoryDownloading && (
        <Banner icon="cloud-download-outline" message={t('editor.historyDownloading')} />
      )}
      {isPicking && (
        <SupplierPickerSheet
          suggestion={supplierId ? null : printedSupplier}
          onSelect={chooseSupplier}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};
