import { useTranslation } from 'react-i18next';

import { useServices } from '../services';
import { useToast } from '../widgets';

import { useAsyncAction } from './useAsyncAction';

/** Returns a function that opens the dialler, or shows the number on a device without one. */
export const useCallPhone = () => {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { showToast } = useToast();
  const [callPhone] = useAsyncAction(async phone => {
    if (!(await linking.openUrl(`tel:+91${encodeURIComponent(phone)}`))) {
      showToast(t('errors.cannotCall', { phone }));
    }
  });
  return callPhone;
};
