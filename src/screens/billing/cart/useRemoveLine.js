import { useTranslation } from 'react-i18next';

import { useCartActions } from '../../../hooks/useCart';
import { useToast } from '../../../widgets';

/** Returns a function that removes a cart line by its id and offers Undo. */
export const useRemoveLine = () => {
  const { t } = useTranslation('billing');
  const { getOpenCart, removeCartLine, restoreCartLine } = useCartActions();
  const { showToast } = useToast();
  return lineId => {
    const { billId, lines } = getOpenCart();
    const index = lines.findIndex(line => line.id === lineId);
    if (index >= 0) {
      const line = lines[index];
      removeCartLine({ lineId });
      showToast(t('line.removed', { name: line.name }), {
        onUndo: () => restoreCartLine({ billId, line, index }),
      });
    }
  };
};
