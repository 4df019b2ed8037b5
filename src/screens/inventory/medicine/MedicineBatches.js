import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatExpiry, formatMoney, joinDetails } from '../../../localization';
import { Card, ListRow, SectionHeading } from '../../../widgets';
import { formatStock, getBatchTag, getBatchUnits } from '../stockLabels';

/** The batches of `medicine` in selling order. Finished ones are shown on request. */
export const MedicineBatches = ({ medicine, emptiedBatches, alertDate, onSelect }) => {
  const { t } = useTranslation('inventory');
  const [isEmptiedShown, setIsEmptiedShown] = useState(false);
  const hasStock = medicine.batches.length > 0;
  const batches =
    isEmptiedShown || !hasStock ? [...medicine.batches, ...emptiedBatches] : medicine.batches;

  const describePrice = ({ mrpPaise, unitsPerPack }) =>
    unitsPerPack > 1
      ? t('medicine.pricePerPack', { price: formatMoney(mrpPaise), unitsPerPack })
      : formatMoney(mrpPaise);

  return (
    <>
      <SectionHeading
        title={t('medicine.batches')}
        actionLabel={
          hasStock && emptiedBatches.length > 0
            ? t(isEmptiedShown ? 'medicine.hideEmptied' : 'medicine.showEmptied')
            : undefined
        }
        onAction={() => setIsEmptiedShown(!isEmptiedShown)}
      />
      <Card isFlush>
        {batches.length === 0 && (
          <ListRow isMuted title={t('medicine.noBatches')} subtitle={t('medicine.noBatchesHint')} />
        )}
        {batches.map(batch => (
          <ListRow
            key={batch.key}
            hasChevron
            title={batch.batchNo || t('batch.untitled')}
            subtitle={joinDetails(
              batch.expiry && t('medicine.expiry', { month: formatExpiry(batch.expiry) }),
              describePrice(batch)
            )}
            value={formatStock(batch.quantity, getBatchUnits(medicine, batch))}
            tag={batch.quantity > 0 ? getBatchTag(batch, alertDate) : { label: t('tags.emptied') }}
            isMuted={batch.quantity === 0}
            onPress={() => onSelect(batch)}
          />
        ))}
      </Card>
    </>
  );
};
