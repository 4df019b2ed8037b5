import { useNavigation } from '@react-navigation/native';

import { saveBill } from '../../../database/billSaving';
import { RuleError } from '../../../domain/errors';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCartActions } from '../../../hooks/useCart';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { RouteName } from '../../../navigation/routeNames';
import { useServices } from '../../../services';
import { useToast } from '../../../widgets';
import { formatProblemDetails } from '../cart/problemText';

/** Returns `[save, isSaving]`. A saved cart opens its invoice; a rejected cart stays as it is. */
export const useSaveBill = () => {
  const context = useStoreContext();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { getOpenCart, removeCart } = useCartActions();
  const { showError } = useToast();

  const saveOpenCart = async () => {
    const billId = await saveBill(context, getOpenCart());
    haptics.signalSuccess();
    navigation.replace(RouteName.INVOICE, { billId, isJustSaved: true });
    removeCart({ billId });
  };

  const reportError = error => {
    haptics.signalError();
    showError(
      error instanceof RuleError
        ? new RuleError(error.code, formatProblemDetails(error.details))
        : error
    );
  };

  return useAsyncAction(saveOpenCart, { onError: reportError });
};
