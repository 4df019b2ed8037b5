import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../localization';
import { DividerLine, ValueRow } from '../../widgets';

/** The rows from a purchase's subtotal to its total. */
export const TotalRows = ({ totals }) => {
  const { t } = useTranslation('purchases');
  const discountPaise = totals.subtotalPaise - totals.taxablePaise;
  return (
    <>
      <ValueRow label={t('totals.subtotal')} value={formatMoney(totals.subtotalPaise)} />
      {discountPaise > 0 && (
        <ValueRow label={t('fields.footerDiscount')} value={formatMoney(-discountPaise)} />
      )}
      <ValueRow label={t('totals.tax')} value={formatMoney(totals.taxPaise)} />
      {totals.roundOffPaise !== 0 && (
        <ValueRow label={t('totals.roundOff')} value={formatMoney(totals.roundOffPaise)} />
      )}
      <DividerLine />
      <ValueRow isStrong label={t('common:labels.total')} value={formatMoney(totals.totalPaise)} />
    </>
  );
};
