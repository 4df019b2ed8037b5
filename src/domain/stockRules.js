import { RuleError } from './errors';
import { isIntegerInRange } from './integers';
import { MAX_QUANTITY, MAX_UNITS_PER_PACK } from './quantity';

export const assertValidQuantity = (quantity, minimum = 1) => {
  if (!isIntegerInRange(quantity, minimum, MAX_QUANTITY)) {
    throw new RuleError('inventory:errors.invalidQuantity', { minimum, maximum: MAX_QUANTITY });
  }
};

export const assertValidPackSize = unitsPerPack => {
  if (!isIntegerInRange(unitsPerPack, 1, MAX_UNITS_PER_PACK)) {
    throw new RuleError('inventory:errors.invalidPackSize', { maximum: MAX_UNITS_PER_PACK });
  }
};

/** Only an item that is marked as having no expiry may lack one. */
export const assertValidExpiry = (expiry, medicine) => {
  if (expiry === null && medicine.hasExpiry) {
    throw new RuleError('inventory:errors.missingExpiry', { name: medicine.name });
  }
};
