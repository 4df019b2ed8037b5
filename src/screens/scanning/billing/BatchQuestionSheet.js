import { useTranslation } from 'react-i18next';

import { formatMoney, formatQuantity, joinDetails } from '../../../localization';
import { AppText, BottomSheet, Button, Card, ListRow } from '../../../widgets';
import { describeBatchNo, describeExpiry } from '../../shared/batchText';

/** Asks which batch is in the customer's hand when the scan does not settle it. */
export const BatchQuestionSheet = ({
  question: { medicine, scan, status, batches },
  onSelect,
  onAddStock,
  onClose,
}) => {
  const { t } = useTranslation('scanning');
  const isUnknown = status === 'unknownBatch';
  return (
    <BottomSheet
      title={medicine.name}
      onClose={onClose}
      footer={
        isUnknown && (
          <Button variant="outline" icon="plus" label={t('sale.addBatch')} onPress={onAddStock} />
        )
      }
    >
      <AppText color="secondaryText">
        {isUnknown ? t('sale.unknownBatch', { batchNo: scan.batchNo }) : t('sale.pricesDiffer')}
      </AppText>
      <Card isFlush>
        {batches.map(batch => (
          <ListRow
            key={batch.key}
            title={describeBatchNo(batch, t)}
            subtitle={joinDetails(
              describeExpiry(batch.expiry, t),
              formatQuantity(batch.quantity, { ...medicine, unitsPerPack: batch.unitsPerPack })
            )}
            value={formatMoney(batch.mrpPaise)}
            onPress={() => onSelect(batch)}
          />
        ))}
      </Card>
    </BottomSheet>
  );
};
