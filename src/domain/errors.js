/**
 * A business rule rejected an operation. `code` is the i18next key of the message for the user,
 * such as `billing:errors.insufficientStock`, and `details` holds its interpolation values.
 */
export class RuleError extends Error {
  constructor(code, details = {}) {
    super(`Rule ${code} rejected ${JSON.stringify(details)}`);
    this.name = 'RuleError';
    this.code = code;
    this.details = details;
  }
}
