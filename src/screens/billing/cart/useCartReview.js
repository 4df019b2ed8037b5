import { reviewCart } from '../../../domain/cartReview';
import { useCartSelector } from '../../../hooks/useCart';
import { selectOpenCart } from '../../../slices/cartSelectors';
import { useCartEnvironment } from './cartContext';

/** Returns the open `cart` with its `reviewCart` result. No problem shows while records load. */
export const useCartReview = () => {
  const cart = useCartSelector(selectOpenCart);
  const environment = useCartEnvironment();
  const review = reviewCart(cart, environment);
  const isLoaded =
    cart.customerId === environment.loadedCustomerId &&
    cart.lines.every(line => environment.loadedMedicineIds.includes(line.medicineId));
  return { ...review, cart, problem: isLoaded ? review.problem : null };
};
