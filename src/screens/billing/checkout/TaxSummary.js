import { useTranslation } from 'react-i18next';

import { getStateTaxName } from '../../../domain/gst';
import { formatMoney } from '../../../localization';
import { AppText, Inline } from '../../../widgets';

/** The figures that sum to the total. A composition dealer charges no tax. */
export const TaxSummary = ({ totals, store }) => {
  const { t } = useTranslation('billing');
  const taxFigures =
    store.gstScheme === 'composition'
      ? [[t('checkout.amount'), totals.taxablePaise]]
      : [
          [t('checkout.taxable'), totals.taxablePaise],
          ['CGST', totals.cgstPaise],
          [getStateTaxName(store.stateCode), totals.sgstPaise],
        ];
  const figures = [...taxFigures, [t('checkout.roundOff'), totals.roundOffPaise]];

  return (
    <Inline isWrapping justify="space-between" gap="xs">
      {figures.map(([label, amountPaise]) => (
        <AppText key={label} variant="caption" color="secondaryText">
          {`${label} ${formatMoney(amountPaise)}`}
        </AppText>
      ))}
    </Inline>
  );
};
