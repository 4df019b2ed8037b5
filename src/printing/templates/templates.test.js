import { createDetailedBill, createTestBill } from '../../../test/support/invoiceSamples';
import { buildCreditNoteModel, buildInvoiceModel } from '../invoice/invoiceModel';
import { renderInvoice, TEMPLATE_NUMBERS } from '.';

const LOGO_URI = 'data:image/png;base64,AAAA';
const MARKUP = '"><marquee>';

describe.each(TEMPLATE_NUMBERS)('template %i', templateNo => {
  const renderModel = invoice =>
    renderInvoice(invoice, { templateNo, fontStyles: '', logoUri: LOGO_URI }).html;
  const renderBill = bill => renderModel(buildInvoiceModel(bill));

  test('shows the logo', () => {
    expect(renderBill(createTestBill())).toContain(`src="${LOGO_URI}"`);
  });

  test('shows the title', () => {
    expect(renderBill(createDetailedBill())).toContain('Invoice-cum-Bill of Supply');
  });

  test('escapes every text that a user can enter', () => {
    const fillFields = (...fields) => Object.fromEntries(fields.map(field => [field, MARKUP]));
    const bill = createTestBill({
      ...fillFields('number', 'cancelReason'),
      status: 'cancelled',
      cancelledAt: 0,
      store: fillFields('name', 'address', 'phone', 'drugLicence', 'footerText', 'upiId'),
      items: [fillFields('name', 'manufacturer', 'hsn', 'batchNo')],
      buyer: fillFields('name', 'phone', 'address'),
      prescription: fillFields('doctorName', 'doctorAddress', 'patientName', 'patientAddress'),
    });

    expect(renderBill(bill)).not.toContain('<marquee');
  });

  test('marks a cancelled bill', () => {
    expect(renderBill(createTestBill({ status: 'cancelled', cancelledAt: 0 }))).toContain(
      '<b>CANCELLED</b>'
    );
  });

  test('prints UTGST in place of SGST', () => {
    const html = renderBill(createDetailedBill({ store: { stateCode: '04' } }));

    expect(html).toContain('UTGST');
    expect(html).not.toContain('SGST');
  });

  test("a composition dealer's bill has the statutory note and no tax", () => {
    const html = renderBill(createTestBill({ store: { gstScheme: 'composition' } }));

    expect(html).toContain('Composition taxable person');
    expect(html).not.toMatch(/CGST|Taxable/);
  });

  test('a credit note cites its invoice', () => {
    const creditNote = buildCreditNoteModel({ ...createTestBill(), bill: createTestBill() });

    expect(renderModel(creditNote)).toContain('Against invoice NM-A1-004813 of 11 Jan 2027');
  });
});

test('a file name has no path separator', () => {
  const invoice = buildInvoiceModel(createTestBill({ number: '../NM/1' }));

  expect(renderInvoice(invoice, { templateNo: 1, fontStyles: '' }).fileName).toBe('-NM-1');
});
