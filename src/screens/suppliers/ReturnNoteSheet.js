import { useTranslation } from 'react-i18next';

import { getSupplierReturn } from '../../database/supplierReturns';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSharePdf } from '../../hooks/useSharePdf';
import { formatCalendarDate, formatMoney, joinDetails } from '../../localization';
import {
  AppText,
  Banner,
  BottomSheet,
  Button,
  Card,
  ListRow,
  QueryView,
  ValueRow,
} from '../../widgets';

import { createReturnNote, formatReturnedQuantity } from './supplierDocuments';
import { useEntryReversal } from './useEntryReversal';

/** A saved return to a supplier, to share as a PDF or to reverse. Open while mounted. */
export const ReturnNoteSheet = ({ returnId, onClose }) => {
  const { t } = useTranslation('suppliers');
  const { shareTablePdf, isSharing } = useSharePdf();
  const isOwner = useIsOwner();
  const reverseEntry = useEntryReversal();
  const query = useLiveQuery(database => getSupplierReturn(database, { returnId }), [returnId]);
  return (
    <BottomSheet
      title={t('statement.kinds.return', { reference: query.data?.number ?? '' })}
      onClose={onClose}
      footer={
        query.data?.reversedAt === null && (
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
        {({ supplier, businessDate, note, lines, totalPaise, reversedAt }) => (
          <>
            {reversedAt !== null && <Banner tone="danger" message={t('statement.reversed')} />}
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
            {isOwner && reversedAt === null && (
              <Button
                variant="dangerOutline"
                label={t('returns.reverse')}
                onPress={() =>
                  reverseEntry({ id: returnId, kind: 'return', amountPaise: totalPaise })
                }
              />
            )}
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
};
