/** Returns the `{tone, icon, title}` of what a settled payment leaves to do. */
export const describeBalance = ({ overpaidPaise, duePaise, changePaise }, t) => {
  if (overpaidPaise > 0) {
    return { tone: 'danger', title: t('billing:payment.overpaid', { amountPaise: overpaidPaise }) };
  }
  if (duePaise > 0) {
    return {
      tone: 'neutral',
      icon: 'notebook-outline',
      title: t('billing:payment.due', { amountPaise: duePaise }),
    };
  }
  return changePaise > 0
    ? {
        tone: 'success',
        icon: 'cash-refund',
        title: t('billing:payment.change', { amountPaise: changePaise }),
      }
    : { tone: 'success', title: t('billing:payment.paidInFull') };
};
