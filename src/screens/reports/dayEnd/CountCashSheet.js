import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveDayClosing } from '../../../database/reports/dayEnd';
import { calculateExpectedCash } from '../../../domain/dayEnd';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { formatMoneyShort } from '../../../localization';
import { Banner, FieldRow, FormMoneyField, FormTextField, ValueRow } from '../../../widgets';
import { FormSheet } from '../../shared/FormSheet';

import { describeCashDifference } from './cashDifference';

/** Takes the opening and the counted cash of the signed-in user's `userDay`, and closes it. */
export const CountCashSheet = ({ userDay, onClose }) => {
  const { t } = useTranslation('reports');
  const context = useStoreContext();
  const form = useForm({
    defaultValues: {
      openingCashPaise: userDay.openingCashPaise || null,
      countedCashPaise: null,
      note: userDay.closing?.note ?? null,
    },
  });
  const { openingCashPaise, countedCashPaise } = useWatch({ control: form.control });
  const expectedCashPaise = calculateExpectedCash(userDay.flows, openingCashPaise || 0);
  const difference =
    Number.isInteger(countedCashPaise) &&
    describeCashDifference({ countedCashPaise, expectedCashPaise }, t);

  const saveCount = async values => {
    await saveDayClosing(context, {
      ...values,
      openingCashPaise: values.openingCashPaise ?? 0,
      date: userDay.date,
    });
    onClose();
  };

  return (
    <FormSheet
      title={t('dayEnd.count')}
      form={form}
      submitLabel={t('dayEnd.close')}
      onSubmit={saveCount}
      onClose={onClose}
    >
      <FieldRow>
        <FormMoneyField name="openingCashPaise" label={t('dayEnd.openingCash')} />
        <FormMoneyField name="countedCashPaise" label={t('dayEnd.counted')} isRequired autoFocus />
      </FieldRow>
      <ValueRow isStrong label={t('dayEnd.expected')} value={formatMoneyShort(expectedCashPaise)} />
      {difference && <Banner tone={difference.tone} title={difference.label} />}
      <FormTextField name="note" kind="note" label={t('common:labels.note')} />
    </FormSheet>
  );
};
