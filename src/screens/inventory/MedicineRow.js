import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../localization';
import { ListRow } from '../../widgets';

import { formatStock, getMedicineTags } from './stockLabels';

/** A medicine with its stock and one alert: that of `filter`, or else the most urgent. */
export const MedicineRow = memo(({ medicine, alertDate, filter, isSelected, onPress }) => {
  const { t } = useTranslation('inventory');
  const tags = getMedicineTags(medicine, alertDate);
  const batchCount = medicine.batches.length;
  return (
    <ListRow
      title={medicine.name}
      subtitle={joinDetails(
        medicine.manufacturer,
        batchCount > 0 ? t('list.batchCount', { count: batchCount }) : t('list.noStock'),
        ['details', 'typo'].includes(medicine.matchedBy) && medicine.composition
      )}
      value={formatStock(medicine.quantity, medicine)}
      tag={tags[filter] ?? Object.values(tags)[0]}
      isSelected={isSelected}
      onPress={() => onPress(medicine)}
    />
  );
});
