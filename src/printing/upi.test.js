import fc from 'fast-check';
import { readQrPath } from '../../test/support/readQrCode';
import { createQrPath } from './qrCode';
import { buildUpiRequest, createUpiLink } from './upi';

const REQUEST = { upiId: 'nirmal@okbank', payeeName: 'Nirmal Medicals', amountPaise: 30000 };

test('the link carries the payee, amount, currency and note', () => {
  expect(createUpiLink({ ...REQUEST, note: 'NM-A1-004813' })).toBe(
    'upi://pay?pa=nirmal@okbank&pn=Nirmal%20Medicals&am=300.00&cu=INR&tn=NM-A1-004813'
  );
});

test('the amount has two decimals and no digit grouping', () => {
  expect(createUpiLink({ ...REQUEST, amountPaise: 12345605 })).toContain('&am=123456.05&');
});

test('no payee name can add or change a parameter', () => {
  const names = fc.oneof(fc.string({ unit: 'binary', maxLength: 40 }), fc.constant('A&am=1#'));
  fc.assert(
    fc.property(names, payeeName => {
      const { searchParams } = new URL(createUpiLink({ ...REQUEST, payeeName }));
      expect([...searchParams]).toEqual([
        ['pa', 'nirmal@okbank'],
        ['pn', payeeName],
        ['am', '300.00'],
        ['cu', 'INR'],
      ]);
    }),
    { seed: 5 }
  );
});

test.each(['Nirmal Medicals', 'श्री गणेश मेडिकल स्टोर्स '.repeat(8)])(
  'the QR code for payee %s decodes to its link',
  payeeName => {
    const link = createUpiLink({ ...REQUEST, payeeName });

    expect(readQrPath(createQrPath(link))).toBe(link);
  }
);

test('a store without a UPI ID makes no request', () => {
  expect(buildUpiRequest({ name: 'Nirmal Medicals', upiId: null }, 30000)).toBeNull();
});
