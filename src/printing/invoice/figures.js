import { sumField } from '../../domain/money';
import { formatAmount, formatExpiry, formatPercent } from '../../localization';
import { formatDocumentQuantity } from '../formats';

const DETAIL_FORMATS = {
  manufacturer: text => text,
  batchNo: text => `Batch ${text}`,
  expiry: text => `Exp ${text}`,
  schedule: text => `Sch. ${text}`,
  hsn: text => `HSN ${text}`,
  mrp: text => `MRP ${text}`,
  discount: text => `${text} off`,
  taxable: text => `Taxable ${text}`,
  gstRate: text => `GST ${text}`,
};

/**
 * Returns the text of each field of a bill line, and `details`: the same fields with labels, for
 * layouts that lack a column for them.
 */
export const buildLineModel = (line, index, hasTax) => {
  const fields = {
    serialNo: String(index + 1),
    name: line.name,
    manufacturer: line.manufacturer,
    hsn: line.hsn,
    batchNo: line.batchNo,
    expiry: line.expiry && formatExpiry(line.expiry),
    quantity: formatDocumentQuantity(line),
    mrp: formatAmount(line.mrpPaise) + (line.unitsPerPack > 1 ? `/${line.unitsPerPack}` : ''),
    discount: line.discountBasisPoints > 0 ? formatPercent(line.discountBasisPoints) : null,
    taxable: hasTax ? formatAmount(line.taxablePaise) : null,
    gstRate: hasTax ? `${line.gstRate}%` : null,
    cgst: formatAmount(line.cgstPaise),
    sgst: formatAmount(line.sgstPaise),
    amount: formatAmount(line.grossPaise),
    schedule: line.schedule === 'none' ? null : line.schedule,
  };
  const details = Object.entries(DETAIL_FORMATS)
    .filter(([key]) => fields[key])
    .map(([key, formatDetail]) => ({ key, text: formatDetail(fields[key]) }));
  return { ...fields, details };
};

/** Returns the taxable value and tax of `lines` per GST rate, lowest rate first. */
export const buildTaxRows = lines =>
  [...new Set(lines.map(line => line.gstRate))]
    .sort((left, right) => left - right)
    .map(gstRate => {
      const rateLines = lines.filter(line => line.gstRate === gstRate);
      return {
        isNil: gstRate === 0,
        rate: gstRate === 0 ? 'Nil' : `${gstRate}%`,
        componentRate: `${gstRate / 2}%`,
        taxable: formatAmount(sumField(rateLines, 'taxablePaise')),
        cgst: formatAmount(sumField(rateLines, 'cgstPaise')),
        sgst: formatAmount(sumField(rateLines, 'sgstPaise')),
      };
    });

/** Returns the rows above the total. The tax rows name their rate if `taxRows` has only one. */
export const buildSummaryRows = (document, taxRows, stateTaxName) => {
  const rateSuffix = taxRows.length === 1 ? ` ${taxRows[0].componentRate}` : '';
  const valueRows =
    taxRows.length === 0
      ? [['Items', document.taxablePaise]]
      : [
          ['Taxable', document.taxablePaise],
          [`CGST${rateSuffix}`, document.cgstPaise],
          [stateTaxName + rateSuffix, document.sgstPaise],
        ];
  return [...valueRows, ['Round off', document.roundOffPaise]].map(([label, amountPaise]) => ({
    label,
    value: formatAmount(amountPaise),
  }));
};
