/** Returns the word for a supplier's balance, whose amount is then shown without a sign. */
export const getBalanceLabel = (balancePaise, t) => {
  if (balancePaise === 0) {
    return t('suppliers:balance.settled');
  }
  return t(balancePaise > 0 ? 'suppliers:balance.payable' : 'suppliers:balance.advance');
};

export const getEntryTitle = ({ kind, reference }, t) =>
  t(`suppliers:statement.kinds.${kind}`, {
    reference: kind === 'payment' ? t(`suppliers:payment.modes.${reference}`) : reference,
  });
