import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createRepeatCart } from '../../database/billRepeating';
import { useAddToCart } from '../../hooks/useAddToCart';
import { useCartActions } from '../../hooks/useCart';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useToday } from '../../hooks/useToday';
import { useToast } from '../../widgets';

/**
 * Applies New Bill's `addedMedicineId` and `repeatBillId` once each. Returns `shortNames`, the
 * medicines that stock could not cover in a repeated bill, and `dismissShortNames`.
 */
export const useBillRouteParams = (navigation, { addedMedicineId, repeatBillId } = {}) => {
  const { t } = useTranslation('billing');
  const { database, clock } = useStoreContext();
  const today = useToday();
  const addToCart = useAddToCart();
  const { getOpenCart, openCart } = useCartActions();
  const { showToast, showError } = useToast();
  const [shortNames, setShortNames] = useState([]);

  const repeatBill = async billId => {
    const repeat = await createRepeatCart(database, { billId, today });
    setShortNames(repeat.shortNames);
    if (repeat.cart.lines.length > 0) {
      if (getOpenCart().lines.length > 0) {
        showToast(t('repeat.earlierBillHeld'));
      }
      openCart({ cart: repeat.cart, heldAt: clock.now() });
    }
  };

  const applyParams = useEffectEvent(() => {
    navigation.setParams({ addedMedicineId: undefined, repeatBillId: undefined });
    const task = repeatBillId
      ? repeatBill(repeatBillId)
      : addToCart({ medicineId: addedMedicineId });
    task.catch(showError);
  });

  useEffect(() => {
    if (addedMedicineId || repeatBillId) {
      applyParams();
    }
  }, [addedMedicineId, repeatBillId]);

  return { shortNames, dismissShortNames: () => setShortNames([]) };
};
