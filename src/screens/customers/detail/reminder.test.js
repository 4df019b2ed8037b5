import { i18n } from '../../../localization';
import { composeReminder } from './reminder';

const CUSTOMER = { name: 'Asha Verma', duesPaise: 123450 };
const STORE = { name: 'Shah & Sons', upiId: 'shah@upi' };

afterEach(() => i18n.changeLanguage('en'));

test('the reminder states the amount, the store and its UPI ID', () => {
  expect(composeReminder(CUSTOMER, STORE)).toBe(
    'Namaste Asha Verma, your pending balance at Shah & Sons is ₹1,234.50.\n' +
      'You can pay by UPI to shah@upi\nThank you.'
  );
});

test('a store without a UPI ID does not mention UPI', () => {
  expect(composeReminder(CUSTOMER, { ...STORE, upiId: null })).not.toContain('UPI');
});

test("the reminder follows the app's language", async () => {
  await i18n.changeLanguage('hi');

  expect(composeReminder(CUSTOMER, STORE)).toContain('Shah & Sons पर आपके ₹1,234.50 बाकी हैं');
});
