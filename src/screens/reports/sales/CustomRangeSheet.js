import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_RANGE_DAY_COUNT, countRangeDays } from '../../../domain/reportPeriods';
import { FieldRow, FormDateField } from '../../../widgets';
import { FormSheet } from '../../shared/FormSheet';

/** Asks for the first and last date of a report, starting from `range`. */
export const CustomRangeSheet = ({ range, today, onApply, onClose }) => {
  const { t } = useTranslation('reports');
  const form = useForm({ defaultValues: range });

  const validateRange = (_, values) => {
    const dayCount = countRangeDays(values);
    if (dayCount < 1) {
      return t('period.reversed');
    }
    return dayCount > MAX_RANGE_DAY_COUNT ? t('period.tooLong') : undefined;
  };

  return (
    <FormSheet
      title={t('period.customTitle')}
      form={form}
      submitLabel={t('period.apply')}
      onSubmit={onApply}
      onClose={onClose}
    >
      <FieldRow>
        <FormDateField
          name="startDate"
          label={t('period.from')}
          maximumDate={today}
          isRequired
          validate={validateRange}
        />
        <FormDateField name="endDate" label={t('period.to')} maximumDate={today} isRequired />
      </FieldRow>
    </FormSheet>
  );
};
