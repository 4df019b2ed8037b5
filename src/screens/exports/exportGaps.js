import { getBusinessDate } from '../../domain/dates';

/**
 * A reason why an export lacks records, or may. `key` is under `exports:gaps`. A file that is made
 * in spite of a gap with `isCertain` is named as incomplete.
 *
 * @typedef {{key: string, values?: object, isCertain: boolean}} ExportGap
 */

export const listUnsentGaps = count =>
  count > 0 ? [{ key: 'unsent', values: { count }, isCertain: true }] : [];

export const listHistoryGaps = ({ historyCursor }) =>
  historyCursor > 0 ? [{ key: 'history', isCertain: true }] : [];

/** Other devices' bills up to `endDate` are on this one if it has synced since. */
export const listStaleGaps = ({ lastSyncedAt }, endDate) => {
  const lastSyncedDate = getBusinessDate(lastSyncedAt);
  return lastSyncedDate > endDate
    ? []
    : [{ key: 'stale', values: { lastSyncedDate }, isCertain: false }];
};

/** @param {import('../../api/schema').components['schemas']['ExportSummary']} summary */
export const listServerGaps = ({ missingDocumentCount, unsyncedDevices }) => [
  ...(missingDocumentCount > 0
    ? [{ key: 'missingDocuments', values: { count: missingDocumentCount }, isCertain: true }]
    : []),
  ...(unsyncedDevices.length > 0
    ? [
        {
          key: 'unsyncedDevices',
          values: { ...unsyncedDevices[0], count: unsyncedDevices.length },
          isCertain: false,
        },
      ]
    : []),
];

export const describeGap = ({ key, values }, t) => t(`exports:gaps.${key}`, values);
