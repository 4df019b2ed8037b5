import fc from 'fast-check';
import { decodeEscPos, decodePrintedLines } from '../../../dev/standIns/escPosDecoder';
import { createDetailedBill, createTestBill } from '../../../test/support/invoiceSamples';
import { readQrCode } from '../../../test/support/readQrCode';
import { buildInvoiceModel } from '../invoice/invoiceModel';
import { createPairBlock, createTextBlock } from './blocks';
import { encodeReceipt, PAPER_ROLLS } from './escPos';
import { buildInvoiceReceipt } from './invoiceReceipt';

const encodeBill = (bill, paperWidthMm = 58) =>
  encodeReceipt(buildInvoiceReceipt(buildInvoiceModel(bill)), paperWidthMm);

const getLongestLength = lines => Math.max(...lines.map(line => line.length));

test('frames a line with the initialise, style, feed and cut commands', () => {
  const bytes = encodeReceipt([createTextBlock('Hi', { isBold: true })], 58);

  expect(Buffer.from(bytes).toString('hex')).toBe(
    ['1b40', '1b6100', '1b4501', '1d2100', '48690a', '1b6404', '1d5601'].join('')
  );
});

test('a receipt for ₹1,234.50 at 32 columns prints Rs.1,234.50 and no question mark', () => {
  const lines = decodePrintedLines(encodeBill(createDetailedBill({ totalPaise: 123450 })));

  expect(lines).toContain('TOTAL                Rs.1,234.50');
  expect(lines.join('')).not.toContain('?');
  expect(getLongestLength(lines)).toBe(32);
});

test('80 mm paper uses 48 columns', () => {
  expect(getLongestLength(decodePrintedLines(encodeBill(createDetailedBill(), 80)))).toBe(48);
});

test('a name with printer commands prints as text', () => {
  const bill = createTestBill({ items: [{ name: 'Dolo\x1dV\x00\x1bp\x00650' }] });
  const elements = decodeEscPos(encodeBill(bill));

  expect(elements).toContainEqual(expect.objectContaining({ text: '1. Dolo V p 650' }));
  expect(elements.filter(({ type }) => type === 'cut')).toHaveLength(1);
});

test('any text prints within the paper and adds no command', () => {
  const texts = fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.string({ unit: 'binary-ascii' })
    ),
    maxLength: 30,
  });
  fc.assert(
    fc.property(texts, texts, (label, value) => {
      const bytes = encodeReceipt([createTextBlock(label), createPairBlock(label, value)], 58);

      expect(decodeEscPos(bytes).filter(({ type }) => type !== 'line')).toEqual([
        { type: 'feed' },
        { type: 'cut' },
      ]);
      expect(getLongestLength(decodePrintedLines(bytes))).toBeLessThanOrEqual(32);
    }),
    { seed: 5 }
  );
});

test('wrapping loses no character of a long name', () => {
  const name = `${'Methylprednisolone'.repeat(3)} Sodium Succinate for Injection IP`;
  const lines = decodePrintedLines(encodeReceipt([createTextBlock(name)], 58));

  expect(lines.join('').replaceAll(' ', '')).toBe(name.replaceAll(' ', ''));
});

test.each([58, 80])('the raster QR code on %i mm paper fits and decodes to the UPI link', width => {
  const { rows } = decodeEscPos(encodeBill(createDetailedBill(), width)).find(
    ({ type }) => type === 'image'
  );

  expect(rows[0].length).toBeLessThanOrEqual(PAPER_ROLLS[width].dotCount);
  expect(readQrCode(rows)).toBe(
    'upi://pay?pa=nirmalmedicals@okbank&pn=Nirmal%20Medicals&am=554.00&cu=INR&tn=NM-A1-004813'
  );
});

test('a cancelled bill is marked', () => {
  const bill = createTestBill({ status: 'cancelled', cancelledAt: 0 });

  expect(decodePrintedLines(encodeBill(bill))).toContain('*** CANCELLED ***');
});
