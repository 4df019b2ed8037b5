import { formatPercent, formatQuantity } from '../../../localization';

/** Returns the interpolation values of a Problem's message, with its numbers formatted. */
export const formatProblemDetails = details => ({
  ...details,
  available: details.availableQuantity && formatQuantity(details.availableQuantity, details),
  limit: formatPercent(details.limitBasisPoints ?? 0),
});
