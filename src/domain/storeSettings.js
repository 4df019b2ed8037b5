export const GST_SCHEMES = ['regular', 'composition'];
export const MAX_INVOICE_PREFIX_LENGTH = 4;

// A GST invoice number may not start with a zero.
const INVOICE_PREFIX_PATTERN = /^[A-Z1-9][A-Z0-9]{0,3}$/;
const UPI_ID_PATTERN = /^[\w.-]{2,64}@[a-z][a-z0-9.]{1,34}$/i;

export const isInvoicePrefix = text => INVOICE_PREFIX_PATTERN.test(text);

export const isUpiId = text => UPI_ID_PATTERN.test(text);
