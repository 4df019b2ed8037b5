import { isInvoicePrefix, isUpiId } from './storeSettings';

test.each([
  ['NM', true],
  ['7', true],
  ['SVM2', true],
  ['0A', false],
  ['ABCDE', false],
  ['N-M', false],
  ['', false],
])('isInvoicePrefix(%j) is %p', (text, expected) => expect(isInvoicePrefix(text)).toBe(expected));

test.each([
  ['9822012345@ybl', true],
  ['nirmal.medicals-1@okhdfcbank', true],
  ['nirmal', false],
  ['nir mal@ybl', false],
  ['a@ybl&am=1', false],
])('isUpiId(%j) is %p', (text, expected) => expect(isUpiId(text)).toBe(expected));
