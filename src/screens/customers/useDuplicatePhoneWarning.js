import { useTranslation } from 'react-i18next';

import { findCustomerByPhone } from '../../database/customers';
import { useLiveQuery } from '../../hooks/useLiveQuery';

/** Returns a warning if a customer other than `excludedId` has `phone`. Families share numbers. */
export const useDuplicatePhoneWarning = (phone, excludedId) => {
  const { t } = useTranslation('customers');
  const { data: customer } = useLiveQuery(
    database => findCustomerByPhone(database, { phone, excludedId }),
    [excludedId, phone]
  );
  return customer ? t('form.duplicatePhone', { name: customer.name }) : undefined;
};
