import { i18n } from '../../../localization';

/** Returns a dues reminder in the app's language. It names no medicine, for privacy. */
export const composeReminder = ({ name, duesPaise }, { name: storeName, upiId }) =>
  [
    i18n.t('customers:reminder.message', { name, storeName, amountPaise: duesPaise }),
    upiId && i18n.t('customers:reminder.upi', { upiId }),
    i18n.t('customers:reminder.closing'),
  ]
    .filter(Boolean)
    .join('\n');
