import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { isBillSaved } from '../../../database/bills';
import { getCartRecords } from '../../../database/cartRecords';
import { listMedicineIds } from '../../../domain/cart';
import { useCartActions, useCartSelector } from '../../../hooks/useCart';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useStoreProfile } from '../../../hooks/useStoreProfile';
import { useToday } from '../../../hooks/useToday';
import { CartEnvironmentContext } from './cartContext';

const NO_RECORDS = { medicinesById: {}, customer: null, loadedMedicineIds: [] };

/** Keeps the open cart's stock and customer current, so that problems show before Save. */
export const CartEnvironmentProvider = ({ children }) => {
  const { user } = useStoreContext();
  const store = useStoreProfile();
  const today = useToday();
  const { removeCart } = useCartActions();
  const billId = useCartSelector(carts => carts.open.billId);
  const customerId = useCartSelector(carts => carts.open.customerId);
  const medicineIds = useCartSelector(carts => listMedicineIds(carts.open.lines), shallowEqual);

  const { data: records } = useLiveQuery(
    async database => ({
      ...(await getCartRecords(database, { medicineIds, customerId, today })),
      loadedMedicineIds: medicineIds,
      loadedCustomerId: customerId,
      savedBillId: billId && (await isBillSaved(database, { billId })) ? billId : null,
    }),
    [billId, customerId, medicineIds, today]
  );

  // The app can stop between a save and the next write of the persisted cart.
  const savedBillId = records?.savedBillId;
  useEffect(() => {
    if (savedBillId) {
      removeCart({ billId: savedBillId });
    }
  }, [removeCart, savedBillId]);

  const environment = useMemo(
    () => ({ ...(records ?? NO_RECORDS), store, user }),
    [records, store, user]
  );
  return <CartEnvironmentContext value={environment}>{children}</CartEnvironmentContext>;
};
