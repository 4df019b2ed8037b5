import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { launchChromium } from '../../dev/browser/chromium';
import {
  createPdfBytes,
  extractPageTexts,
  listPdfFonts,
  renderPdfDots,
} from '../../dev/browser/pdf';
import { INVOICE_FONTS } from '../../src/printing/html/fonts';
import { TEMPLATE_NUMBERS } from '../../src/printing/templates';
import {
  createDetailedBill,
  createLongBill,
  createTestBill,
  renderTestInvoice,
  renderTestTable,
  SAMPLE_STATEMENT,
} from '../support/invoiceSamples';
import { readQrCode } from '../support/readQrCode';

const ROLL_TEMPLATE_NUMBERS = [6, 7];
const SHEET_TEMPLATE_NUMBERS = [1, 2, 3, 4, 5];

const REQUIRED_TEXTS = [
  ...['Nirmal Medicals', '14 Station Road', '27ABCDE1234F1Z0', 'MH-PZ1-20-123456'],
  ...['NM-A1-004813', '11 Jan 2027', 'Asha Verma', '7 Lake View', '27AAACS1234K1Z5'],
  ...['Dr. Meera Kulkarni', 'Patient', "Pharmacist's signature"],
  ...['Pantoprazole 40 Tablet', 'Neel Pharma', 'PN0932', '02/28', '3004', '6 tabs', '53.14'],
  ...['18% 358.47 32.26 32.26', 'Round off', '₹1,254', 'One Thousand Two Hundred Fifty Four'],
  ...['Paid in cash 500.00', 'Paid by card 200.00', 'Balance due 554.00', 'Get well soon'],
];

let browser;
before(async () => {
  browser = await launchChromium();
});
after(() => browser.close());

const createInvoicePdf = async (bill, appearance) =>
  createPdfBytes(browser, await renderTestInvoice(bill, appearance));

const measureOverflow = async (bill, appearance, width) => {
  const page = await browser.newPage({ viewport: { width, height: 600 } });
  await page.setContent((await renderTestInvoice(bill, appearance)).html);
  const overflow = await page.evaluate(async () => {
    await document.fonts.ready;
    const sheet = document.querySelector('.sheet');
    return sheet.scrollWidth - sheet.clientWidth;
  });
  await page.close();
  return overflow;
};

// PDF text extraction drops some spaces and adds others at line ends.
const removeSpaces = text => text.replace(/\s/g, '');

const findMissingTexts = (pageTexts, expectedTexts) =>
  expectedTexts.filter(text => !removeSpaces(pageTexts.join('')).includes(removeSpaces(text)));

for (const templateNo of TEMPLATE_NUMBERS) {
  describe(`template ${templateNo}`, () => {
    test('prints every required field', async () => {
      const pdfBytes = await createInvoicePdf(createDetailedBill(), { templateNo });

      assert.deepEqual(findMissingTexts(extractPageTexts(pdfBytes), REQUIRED_TEXTS), []);
    });

    test('keeps names with markup, quotes and percent signs intact', async () => {
      const names = ['Iodine 10%', 'Crepe 4"', 'Calcium 100', '<b>Zinc</b> &amp; <script>'];
      const bill = createTestBill({ items: names.map(name => ({ name })) });

      assert.deepEqual(
        findMissingTexts(extractPageTexts(await createInvoicePdf(bill, { templateNo })), names),
        []
      );
    });

    test('fits a short cancelled bill on one page', async () => {
      const bill = createTestBill({ status: 'cancelled', cancelledAt: 0 });

      assert.equal(extractPageTexts(await createInvoicePdf(bill, { templateNo })).length, 1);
    });

    test('prints a QR code that decodes to the UPI link', async () => {
      const bill = createTestBill({ paidPaise: 0, tenders: [] });

      assert.equal(
        readQrCode(renderPdfDots(await createInvoicePdf(bill, { templateNo }), 170)),
        'upi://pay?pa=nirmalmedicals@okbank&pn=Nirmal%20Medicals&am=221.00&cu=INR&tn=NM-A1-004813'
      );
    });

    test('fits long names in the widest font on a 320-point screen', async () => {
      const name = 'Methylprednisolone'.repeat(5);
      const bill = createDetailedBill({
        store: { name },
        buyer: { name },
        items: [{ name, manufacturer: name, batchNo: name, mrpPaise: 9999900 }, { gstRate: 18 }],
      });

      assert.equal(await measureOverflow(bill, { templateNo, font: 'plexMono' }, 320), 0);
    });

    test('fits the narrowest screen that shows all columns', async () => {
      assert.equal(await measureOverflow(createDetailedBill(), { templateNo }, 860), 0);
    });
  });
}

for (const templateNo of SHEET_TEMPLATE_NUMBERS) {
  test(`template ${templateNo} pages 60 lines in order, under a repeated table head`, async () => {
    const bill = createLongBill();
    const pageTexts = extractPageTexts(await createInvoicePdf(bill, { templateNo }));

    assert.deepEqual(
      pageTexts.join('').match(/LOT\d{4}/g),
      bill.lines.map(line => line.batchNo)
    );
    pageTexts.forEach((text, index) => {
      assert.match(text, new RegExp(`Page ${index + 1} of ${pageTexts.length}`));
      assert.equal(/Qty.*Amount/.test(text), text.includes('LOT'));
    });
    assert.match(pageTexts.at(-1), /Balance due/);
  });
}

for (const [font, { family }] of Object.entries(INVOICE_FONTS)) {
  test(`font ${font} draws ₹ and Hindi names without a system font`, async () => {
    const fontNames = listPdfFonts(await createInvoicePdf(createDetailedBill(), { font }));

    assert.ok(fontNames.includes(`${family}-Regular`));
    assert.deepEqual(
      fontNames.filter(name => !new RegExp(`^(${family}|Mukta|Bitter)-`).test(name)),
      []
    );
  });

  test(`a receipt in font ${font} is one page`, async () => {
    for (const templateNo of ROLL_TEMPLATE_NUMBERS) {
      for (const bill of [createDetailedBill(), createLongBill()]) {
        assert.equal(
          extractPageTexts(await createInvoicePdf(bill, { templateNo, font })).length,
          1
        );
      }
    }
  });
}

test('a table document repeats its head on each page and ends with its totals', async () => {
  const pageTexts = extractPageTexts(
    await createPdfBytes(browser, await renderTestTable(SAMPLE_STATEMENT))
  );

  assert.deepEqual(
    pageTexts.map(text => text.includes('Date Entry Amount Balance')),
    [true, true]
  );
  assert.match(pageTexts[1], /Pending dues ₹900/);
});
