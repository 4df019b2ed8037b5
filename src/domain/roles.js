import { RuleError } from './errors';

export const assertIsOwner = user => {
  if (user.role !== 'owner') {
    throw new RuleError('suppliers:errors.ownerOnly');
  }
};
