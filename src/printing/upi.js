import { PAISE_PER_RUPEE } from '../domain/money';
import { formatMoneyShort } from '../localization';

// Longer values make a QR code too dense for a 58 mm printer.
const MAX_TEXT_LENGTH = 40;

// UPI apps expect a literal @ in the payee address.
const encodeValue = text => encodeURIComponent(text).replace(/%40/g, '@');

const truncateText = text => [...text].slice(0, MAX_TEXT_LENGTH).join('');

const formatAmountAmount = amountPaise => {
  const paise = String(amountPaise % PAISE_PER_RUPEE).padStart(2, '0');
  return `${Math.floor(amountPaise / PAISE_PER_RUPEE)}.${paise}`;
};

/** Returns the link that asks a UPI app to pay a positive `amountPaise` to `upiId`. */
export const createUpiLink = ({ upiId, payeeName, amountPaise, note }) => {
  const parameters = {
    pa: upiId,
    pn: truncateText(payeeName),
    am: formatAmountAmount(amountPaise),
    cu: 'INR',
    ...(note && { tn: truncateText(note) }),
  };
  const pairs = Object.entries(parameters).map(([key, value]) => `${key}=${encodeValue(value)}`);
  return `upi://pay?${pairs.join('&')}`;
};

/** Returns the request to pay `amountPaise` to `seller`, or null if there is none to make. */
export const buildUpiRequest = (seller, amountPaise, note) =>
  seller.upiId && amountPaise > 0
    ? {
        link: createUpiLink({ upiId: seller.upiId, payeeName: seller.name, amountPaise, note }),
        caption: `Scan to pay ${formatMoneyShort(amountPaise)}`,
        upiId: seller.upiId,
      }
    : null;
