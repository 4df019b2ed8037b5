import { RuleError } from '../domain/errors';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 100_000;

export const assertFileSize = byteCount => {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new RuleError('importing:errors.fileTooLarge', { megabytes: MAX_FILE_MEGABYTES });
  }
};

export const createRowLimitError = () =>
  new RuleError('importing:errors.tooManyRows', { maximum: MAX_ROW_COUNT });
