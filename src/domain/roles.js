import { RuleError } from './errors';

/** Returns whether `member`, a user or one of the account's stores, has the owner role. */
export const hasOwnerRole = member => member.role === 'owner';

/** Throws a `RuleError` with `errorCode` unless `user` is the store's owner. */
export const assertIsOwner = (user, errorCode = 'suppliers:errors.ownerOnly') => {
  if (!hasOwnerRole(user)) {
    throw new RuleError(errorCode);
  }
};
