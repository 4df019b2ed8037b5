import { useTranslation } from 'react-i18next';

import { getSupplierReturn } from '../../database/supplierReturns';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSharePdf } from '../../hooks/useSharePdf';
import { formatCalendarDate, formatMoney, joinDetails } from '../../localization';
import { AppText, BottomSheet, Button, Card, ListRow, QueryView, ValueRow } from '../../widgets';

import { createReturnNote, formatReturnedQuantity } from './supplierDocuments';

/** A saved return to a supplier, which it shares as a PDF. Open while mounted. */
export const ReturnNoteSheet = ({ returnId, onClose }) => {
  const { t } = useTranslation('suppliers');
  const { shareTablePdf, isSharing } = useSharePdf();
  const query = useLiveQuery(database => getSupplierReturn(database, returnId), [returnId]);
  return (
    <BottomSheet
      title={t('statement.kinds.return', { reference: query.data?.number ?? '' })}
      onClose={onClose}
      footer={
        query.data && (
          <Button
            icon="share-variant-outline"
            label={t('returns.share')}
            isBusy={isSharing}
            onPress={() => shareTablePdf(createReturnNote(query.data))}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ supplier, businessDate, note, lines, totalPaise }) => (
          <>
            <AppText color="secondaryText">
              {joinDetails(supplier.name, formatCalendarDate(businessDate), note)}
            </AppText>
            <Card isFlush>
              {lines.map(line => (
                <ListRow
                  key={line.batchId}
                  title={line.medicine.name}
                  subtitle={joinDetails(line.batch.batchNo, formatReturnedQuantity(line))}
                  value={formatMoney(line.amountPaise)}
                />
              ))}
            </Card>
            <ValueRow isStrong label={t('returns.amount')} value={formatMoney(totalPaise)} />
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
};
