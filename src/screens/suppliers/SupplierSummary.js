import { useTranslation } from 'react-i18next';

import { formatMoneyShort, joinDetails } from '../../localization';
import { SummaryPanel } from '../../widgets';

import { getBalanceLabel } from './balanceText';

const FIGURES = [
  ['openingBalancePaise', 'suppliers:balance.opening'],
  ['purchasedPaise', 'suppliers:balance.purchased'],
  ['paidPaise', 'suppliers:balance.paid'],
  ['creditedPaise', 'suppliers:balance.credited'],
];

/** A supplier's balance and the sums that make it up. */
export const SupplierSummary = ({ supplier }) => {
  const { t } = useTranslation('suppliers');
  const figures = supplier.openingBalancePaise === 0 ? FIGURES.slice(1) : FIGURES;
  return (
    <SummaryPanel
      label={getBalanceLabel(supplier.balancePaise, t)}
      value={formatMoneyShort(Math.abs(supplier.balancePaise))}
      captions={[joinDetails(supplier.phone, supplier.gstin, supplier.drugLicence)]}
      figures={figures.map(([field, labelKey]) => ({
        label: t(labelKey),
        value: formatMoneyShort(supplier[field]),
      }))}
    />
  );
};
