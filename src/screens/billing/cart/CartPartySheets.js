import { useCartActions } from '../../../hooks/useCart';
import { CustomerPickerSheet } from '../../customers/CustomerPickerSheet';
import { PrescriptionSheet } from '../../doctors/PrescriptionSheet';
import { useCartEnvironment } from './cartContext';
import { useCartReview } from './useCartReview';

/** Sets the open cart's customer. */
export const CartCustomerSheet = ({ onClose }) => {
  const { setCartCustomer } = useCartActions();
  const selectCustomer = customer => {
    setCartCustomer({ customer });
    onClose();
  };
  return <CustomerPickerSheet onSelect={selectCustomer} onClose={onClose} />;
};

/** Sets the open cart's doctor and patient. */
export const CartPrescriptionSheet = ({ onClose }) => {
  const { setCartPrescription } = useCartActions();
  const { customer } = useCartEnvironment();
  const { cart, isPrescriptionRequired } = useCartReview();
  const savePrescription = prescription => {
    setCartPrescription({ prescription });
    onClose();
  };
  return (
    <PrescriptionSheet
      value={cart.prescription}
      defaultPatient={customer}
      isRequired={isPrescriptionRequired}
      onSave={savePrescription}
      onClose={onClose}
    />
  );
};
