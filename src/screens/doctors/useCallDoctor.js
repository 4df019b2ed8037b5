import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services';
import { useToast } from '../../widgets';

/** Returns a function that opens the dialler, or shows the number on a device without one. */
export const useCallDoctor = () => {
  const { t } = useTranslation('doctors');
  const { linking } = useServices();
  const { showToast } = useToast();
  const [callDoctor] = useAsyncAction(async ({ phone }) => {
    if (!(await linking.openUrl(`tel:+91${encodeURIComponent(phone)}`))) {
      showToast(t('errors.cannotCall', { phone }));
    }
  });
  return callDoctor;
};
