import { isMobileNumber, normalizePhone } from './phone';

test.each([
  ['9876543210', '9876543210'],
  ['+91 98765 43210', '9876543210'],
  ['098765-43210', '9876543210'],
  ['919876543210', '9876543210'],
  ['0091 9876543210', '9876543210'],
  ['+91 (0) 98765 43210', '9876543210'],
  ['9187654321', '9187654321'],
  ['(020) 2612 3456', '2026123456'],
])('normalizes %s', (text, expected) => {
  expect(normalizePhone(text)).toBe(expected);
});

test.each(['', '98765', '98765432101', '+1 415 555 2671', '+9198765432', '98765x3210'])(
  'rejects "%s"',
  text => {
    expect(normalizePhone(text)).toBeNull();
  }
);

test('distinguishes a mobile number from a landline', () => {
  expect(['9876543210', '2026123456'].map(isMobileNumber)).toEqual([true, false]);
});
