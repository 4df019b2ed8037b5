export const PACK_UNITS = ['strip', 'bottle', 'tube', 'vial', 'box', 'piece'];
export const LOOSE_UNITS = ['tablet', 'capsule', 'piece'];

/** The largest quantity, in base units, that any field accepts. The server has the same limit. */
export const MAX_QUANTITY = 10_000_000;
export const MAX_UNITS_PER_PACK = 1000;

/** Splits a non-negative count of base units into whole packs and loose units. */
export const splitQuantity = (quantity, unitsPerPack) => ({
  packCount: Math.floor(quantity / unitsPerPack),
  looseCount: quantity % unitsPerPack,
});
