import { useTranslation } from 'react-i18next';

import { sumField } from '../../domain/money';
import { formatMoney, formatMoneyShort } from '../../localization';
import { Button, ValueRow } from '../../widgets';

/** How a `calculateSaleReturn` result is repaid, above the button that saves it. */
export const ReturnSummary = ({ saleReturn, isSaving, onSave }) => {
  const { t } = useTranslation('returns');
  const { lines, totalPaise, creditedPaise, refundPaise } = saleReturn;
  const roundingPaise = totalPaise - sumField(lines, 'grossPaise');
  const hasLines = lines.length > 0;
  return (
    <>
      {roundingPaise !== 0 && <ValueRow label={t('roundOff')} value={formatMoney(roundingPaise)} />}
      {creditedPaise > 0 && (
        <ValueRow isStrong label={t('credited')} value={formatMoneyShort(creditedPaise)} />
      )}
      {refundPaise > 0 && (
        <ValueRow isStrong label={t('refund')} value={formatMoneyShort(refundPaise)} />
      )}
      <Button
        label={t('save')}
        amount={hasLines ? formatMoneyShort(totalPaise) : undefined}
        disabledReason={hasLines ? undefined : t('errors.nothingChosen')}
        isBusy={isSaving}
        onPress={onSave}
      />
    </>
  );
};
