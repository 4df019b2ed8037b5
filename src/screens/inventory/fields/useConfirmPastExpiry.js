import { useTranslation } from 'react-i18next';

import { isExpired } from '../../../domain/dates';
import { useToday } from '../../../hooks/useToday';
import { formatExpiry } from '../../../localization';
import { useConfirm } from '../../../widgets';

/** Returns a function that resolves to true if `expiry` is not past, or the user accepts it. */
export const useConfirmPastExpiry = () => {
  const { t } = useTranslation('inventory');
  const confirm = useConfirm();
  const today = useToday();

  return async expiry =>
    !isExpired(expiry, today) ||
    confirm({
      title: t('pastExpiry.title', { month: formatExpiry(expiry) }),
      message: t('pastExpiry.message'),
      confirmLabel: t('pastExpiry.confirm'),
      cancelLabel: t('pastExpiry.cancel'),
    });
};
