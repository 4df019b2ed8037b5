/** Returns the tag of a customer's dues or advance, or undefined when the balance is zero. */
export const getDuesTag = ({ duesPaise }, t) => {
  if (duesPaise === 0) {
    return undefined;
  }
  return duesPaise > 0
    ? { label: t('billing:customer.due', { amountPaise: duesPaise }), tone: 'warning' }
    : { label: t('billing:customer.advance', { amountPaise: -duesPaise }), tone: 'success' };
};
