/** Returns whether `value` is an integer from `minimum` to `maximum`, inclusive. */
export const isIntegerInRange = (value, minimum, maximum) =>
  Number.isInteger(value) && value >= minimum && value <= maximum;
