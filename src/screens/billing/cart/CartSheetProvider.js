import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { PaymentSheet } from '../checkout/PaymentSheet';
import { UnavailableItemSheet } from '../search/UnavailableItemSheet';
import { BatchSheet } from './BatchSheet';
import { BillDiscountSheet } from './BillDiscountSheet';
import { CartCustomerSheet, CartPrescriptionSheet } from './CartPartySheets';
import { HeldBillsSheet } from './HeldBillsSheet';
import { LineDiscountSheet } from './LineDiscountSheet';
import { QuantitySheet } from './QuantitySheet';
import { CartSheetContext } from './cartContext';

const SHEETS = {
  batch: BatchSheet,
  billDiscount: BillDiscountSheet,
  customer: CartCustomerSheet,
  heldBills: HeldBillsSheet,
  lineDiscount: LineDiscountSheet,
  payment: PaymentSheet,
  prescription: CartPrescriptionSheet,
  quantity: QuantitySheet,
  unavailableItem: UnavailableItemSheet,
};

/** Shows New Bill's sheets, one at a time. See `useOpenCartSheet`. */
export const CartSheetProvider = ({ children }) => {
  const [sheet, setSheet] = useState(null);
  const openSheet = useCallback((name, props) => {
    Keyboard.dismiss();
    setSheet({ Component: SHEETS[name], props });
  }, []);

  return (
    <CartSheetContext value={openSheet}>
      {children}
      {sheet && <sheet.Component {...sheet.props} onClose={() => setSheet(null)} />}
    </CartSheetContext>
  );
};
