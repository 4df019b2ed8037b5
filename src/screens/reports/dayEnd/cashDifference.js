import { formatMoneyShort } from '../../../localization';

/** Returns the label, tone and icon that describe counted cash against expected cash. */
export const describeCashDifference = ({ countedCashPaise, expectedCashPaise }, t) => {
  const differencePaise = countedCashPaise - expectedCashPaise;
  if (differencePaise === 0) {
    return { label: t('dayEnd.matches'), tone: 'success', icon: 'check-circle-outline' };
  }
  const amount = formatMoneyShort(Math.abs(differencePaise));
  return differencePaise < 0
    ? { label: t('dayEnd.short', { amount }), tone: 'danger', icon: 'alert-circle-outline' }
    : { label: t('dayEnd.extra', { amount }), tone: 'warning', icon: 'alert-outline' };
};
