import { DEFAULT_GST_RATE } from '../../../domain/gst';
import { MEDICINE_DEFAULTS } from '../../../domain/medicines';
import { parsePack } from '../../../parsing/packs';
import { sumQuantityFields } from '../fields/QuantityFields';
import { formatBarcode } from '../stockLabels';

const BLANK_BATCH_VALUES = {
  batchNo: null,
  expiry: null,
  mrpPaise: null,
  purchaseRatePaise: null,
  packCount: null,
  looseCount: null,
  barcode: null,
  supplierId: null,
};

const SCANNED_FIELDS = ['name', 'batchNo', 'expiry', 'mrpPaise', 'unitsPerPack', 'barcode'];

/** Returns the units that `name` suggests: a bottle for a syrup, and by default a strip. */
export const guessUnits = name => {
  const { packUnit, looseUnit } = parsePack(2, name ?? '');
  return { packUnit: parsePack(1, name ?? '').packUnit === 'vial' ? 'vial' : packUnit, looseUnit };
};

export const createNewMedicineValues = name => ({
  ...MEDICINE_DEFAULTS,
  ...guessUnits(name),
  name: name ?? null,
  gstRate: DEFAULT_GST_RATE,
  unitsPerPack: null,
});

export const createBlankValues = ({ name, barcode } = {}) => ({
  ...createNewMedicineValues(name),
  ...BLANK_BATCH_VALUES,
  barcode: barcode ? formatBarcode(barcode) : null,
});

/** Returns the fields that a stored `medicine` decides. */
export const pickMedicineValues = medicine =>
  Object.fromEntries(
    ['name', ...Object.keys(MEDICINE_DEFAULTS)].map(name => [name, medicine[name]])
  );

/** Returns the fields that `scannedPack` read. A chosen medicine keeps its name. */
export const pickScannedValues = (scannedPack, medicine) => {
  const values = {
    ...scannedPack,
    name: medicine ? null : scannedPack.name,
    barcode: scannedPack.barcode && formatBarcode(scannedPack.barcode),
  };
  return Object.fromEntries(
    SCANNED_FIELDS.filter(name => values[name]).map(name => [name, values[name]])
  );
};

/** The pack size is asked for a strip, and for any stored medicine whose packs are opened. */
export const hasPackSize = (packUnit, medicine) =>
  packUnit === 'strip' || medicine?.unitsPerPack > 1;

/** Returns the units in which the form's quantity is entered. */
export const getEnteredUnits = ({ packUnit, looseUnit, unitsPerPack }, medicine) =>
  hasPackSize(packUnit, medicine)
    ? {
        packUnit,
        looseUnit: medicine || looseUnit !== 'piece' ? looseUnit : 'tablet',
        unitsPerPack: unitsPerPack || 1,
      }
    : { packUnit, looseUnit: 'piece', unitsPerPack: 1 };

/** Returns the input of `addStock`. Of a stored `medicine`, only edited fields are included. */
export const createStockEntry = (values, medicine) => {
  const units = getEnteredUnits(values, medicine);
  const { batchNo, expiry, mrpPaise, purchaseRatePaise, supplierId, gstRate } = values;
  return {
    medicine: medicine
      ? {
          id: medicine.id,
          ...(gstRate !== medicine.gstRate && { gstRate }),
          ...(units.unitsPerPack !== medicine.unitsPerPack && { unitsPerPack: units.unitsPerPack }),
        }
      : { ...pickMedicineValues(values), ...units },
    batch: {
      batchNo,
      expiry,
      mrpPaise,
      purchaseRatePaise,
      supplierId,
      unitsPerPack: units.unitsPerPack,
    },
    quantity: sumQuantityFields(values, units.unitsPerPack),
    barcode: values.barcode,
  };
};
