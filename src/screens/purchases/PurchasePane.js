import { useTranslation } from 'react-i18next';

import { getPurchase } from '../../database/purchases';
import { calculatePurchaseTotals } from '../../domain/purchaseTotals';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import {
  formatCalendarDate,
  formatExpiry,
  formatMoney,
  formatPercent,
  joinDetails,
} from '../../localization';
import { Banner, Button, Card, ListRow, QueryView, Screen, ScrollBody } from '../../widgets';

import { BillPhotos } from './BillPhotos';
import { TotalRows } from './TotalRows';

const PurchaseBody = ({ purchase }) => {
  const { t } = useTranslation('purchases');
  const totals = calculatePurchaseTotals(purchase);
  const describeQuantity = ({ packCount, freePackCount, ratePaise }) =>
    `${freePackCount ? `${packCount} + ${freePackCount}` : packCount} × ${formatMoney(ratePaise)}`;
  return (
    <ScrollBody>
      <BillPhotos fileIds={purchase.photoFileIds} />
      {purchase.lines.length === 0 ? (
        <Banner tone="neutral" message={t('editor.cancelled')} />
      ) : (
        <>
          <Card isFlush>
            {purchase.lines.map((line, index) => (
              <ListRow
                key={line.batchId}
                title={line.medicine.name}
                subtitle={joinDetails(
                  line.batch.batchNo,
                  line.batch.expiry && formatExpiry(line.batch.expiry),
                  line.discountBasisPoints > 0 &&
                    t('pane.discount', { percent: formatPercent(line.discountBasisPoints) }),
                  t('pane.gst', { gstRate: line.gstRate })
                )}
                value={formatMoney(totals.lines[index].amountPaise)}
                valueCaption={describeQuantity(line)}
              />
            ))}
          </Card>
          <Card>
            <TotalRows totals={totals} />
          </Card>
        </>
      )}
    </ScrollBody>
  );
};

/** A saved purchase, beside the list on a tablet. */
export const PurchasePane = ({ purchaseId, onEdit }) => {
  const { t } = useTranslation('purchases');
  const query = useLiveQuery(database => getPurchase(database, { purchaseId }), [purchaseId]);
  const { data } = query;
  return (
    <Screen
      title={data?.supplierName}
      subtitle={data && joinDetails(data.invoiceNo, formatCalendarDate(data.invoiceDate))}
      footer={
        <Button variant="outline" icon="pencil-outline" label={t('pane.edit')} onPress={onEdit} />
      }
    >
      <QueryView query={query}>{purchase => <PurchaseBody purchase={purchase} />}</QueryView>
    </Screen>
  );
};
