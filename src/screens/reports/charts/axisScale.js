import i18n from 'i18next';

import { PAISE_PER_RUPEE } from '../../../domain/money';

const ROUND_FACTORS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];
const MIN_MAXIMUM_PAISE = 100 * PAISE_PER_RUPEE;
const UNITS = [
  { key: 'crore', rupees: 1e7 },
  { key: 'lakh', rupees: 1e5 },
  { key: 'thousand', rupees: 1e3 },
];

/** Returns the smallest round amount that covers `amountPaise` and has a round half. */
export const getAxisMaximum = amountPaise => {
  const coveredPaise = Math.max(amountPaise, MIN_MAXIMUM_PAISE);
  const magnitude = 10 ** Math.floor(Math.log10(coveredPaise));
  return ROUND_FACTORS.map(factor => Math.round(factor * magnitude)).find(
    maximum => maximum >= coveredPaise
  );
};

/** `800`, `25k`, `1.5L` or `2Cr`, in rupees. */
export const formatAxisAmount = amountPaise => {
  const rupees = amountPaise / PAISE_PER_RUPEE;
  const unit = UNITS.find(candidate => rupees >= candidate.rupees);
  return unit ? i18n.t(`reports:axis.${unit.key}`, { value: rupees / unit.rupees }) : `${rupees}`;
};
