import { spellAmount } from './amountInWords';

test.each([
  [0, 'Rupees Zero Only'],
  [1900, 'Rupees Nineteen Only'],
  [9000, 'Rupees Ninety Only'],
  [22100, 'Rupees Two Hundred Twenty One Only'],
  [100500, 'Rupees One Thousand Five Only'],
  [123450, 'Rupees One Thousand Two Hundred Thirty Four and Fifty Paise Only'],
  [10000000, 'Rupees One Lakh Only'],
  [123456700, 'Rupees Twelve Lakh Thirty Four Thousand Five Hundred Sixty Seven Only'],
  [10000000000, 'Rupees Ten Crore Only'],
])('spells %i paise', (amountPaise, expectedWords) => {
  expect(spellAmount(amountPaise)).toBe(expectedWords);
});
