import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { countUnsentRecordChanges } from '../../database/changeQueue';
import { getSyncState } from '../../database/syncState';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { RouteName } from '../../navigation/routeNames';
import { selectSyncSummary } from '../../slices/syncStatus';
import { Banner } from '../../widgets';

import { describeGap, listHistoryGaps, listServerGaps, listUnsentGaps } from './exportGaps';

const ROUTE_BY_GAP_KEY = { unsent: RouteName.SYNC, unsyncedDevices: RouteName.STAFF };

const listDeviceGaps = async (database, isSyncing) => [
  // Changes that are on their way to the server are no cause for a warning.
  ...listUnsentGaps(isSyncing ? 0 : await countUnsentRecordChanges(database)),
  ...listHistoryGaps(await getSyncState(database)),
];

/** Says what the files would lack. `summary` is undefined until the server has answered. */
export const ExportWarnings = ({ summary }) => {
  const { t } = useTranslation('exports');
  const navigation = useNavigation();
  const isSyncing = useSelector(selectSyncSummary) === 'syncing';
  const { data: deviceGaps = [] } = useLiveQuery(
    database => listDeviceGaps(database, isSyncing),
    [isSyncing]
  );
  const gaps = [...deviceGaps, ...(summary ? listServerGaps(summary) : [])];

  return (
    <>
      {gaps.map(gap => (
        <Banner
          key={gap.key}
          message={describeGap(gap, t)}
          actionLabel={ROUTE_BY_GAP_KEY[gap.key] && t('view')}
          onAction={() => navigation.navigate(ROUTE_BY_GAP_KEY[gap.key])}
        />
      ))}
      {summary?.missingHsnCount > 0 && (
        <Banner tone="neutral" message={t('missingHsn', { count: summary.missingHsnCount })} />
      )}
    </>
  );
};
