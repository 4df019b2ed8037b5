const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Creates a Lehmer generator: the same positive integer `seed` gives the same sequence. */
export const createRandom = seed => {
  let state = (seed * MULTIPLIER) % MODULUS;

  /** Returns a number between 0 and 1, both excluded. */
  const getFloat = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  /** Returns an integer from `minimum` to `maximum`, both included. */
  const getInteger = (minimum, maximum) =>
    minimum + Math.floor(getFloat() * (maximum - minimum + 1));

  return {
    getFloat,
    getInteger,
    pickItem: items => items[getInteger(0, items.length - 1)],
    hasChance: probability => getFloat() < probability,
  };
};
