const isSupportedParameter = value =>
  value === null || typeof value === 'string' || Number.isFinite(value);

/** Throws for a parameter outside the `SqliteConnection` contract: string, number or null. */
export const validateParameters = (sql, parameters) => {
  const index = parameters.findIndex(value => !isSupportedParameter(value));
  if (index !== -1) {
    const value = parameters[index];
    throw new TypeError(
      `parameters[${index}] must be a string, a finite number or null, ` +
        `but is ${typeof value} ${String(value)} in: ${sql}`
    );
  }
};
