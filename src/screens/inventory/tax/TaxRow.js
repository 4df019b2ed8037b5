import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SUPERSEDED_GST_RATES } from '../../../domain/gst';
import { joinDetails } from '../../../localization';
import { AppIcon, ListRow } from '../../../widgets';

/** A selectable medicine with its GST rate and schedule. */
export const TaxRow = memo(({ medicine, isChecked, onToggle }) => {
  const { t } = useTranslation('inventory');
  const { gstRate, hsn, schedule } = medicine;
  const warningLabel =
    gstRate === null ? t('tax.noRate') : SUPERSEDED_GST_RATES.includes(gstRate) && t('tax.oldRate');

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <AppIcon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'primary' : 'control'}
        />
      }
      title={medicine.name}
      subtitle={joinDetails(
        medicine.manufacturer,
        hsn && `${t('fields.hsn')} ${hsn}`,
        schedule !== 'none' && `${t('fields.schedule')} ${schedule}`
      )}
      value={gstRate === null ? undefined : `${gstRate}%`}
      tag={warningLabel ? { tone: 'warning', label: warningLabel } : undefined}
      onPress={() => onToggle(medicine.id)}
    />
  );
});
