import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../hooks/usePagedQuery';
import { EmptyState, QueryList, Screen } from '../../widgets';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

import { HistoryBanner } from '../shared/HistoryBanner';
import { REPORT_LISTS } from './lists/reportLists';

const ReportList = ({ list, options }) => {
  const { t } = useTranslation('reports');
  const { listRows, Row, getHeader } = REPORT_LISTS[list];
  const query = usePagedQuery(
    (database, page) => listRows(database, { ...options, ...page }),
    [listRows, options]
  );
  return (
    <Screen {...getHeader(options, t)}>
      <HistoryBanner />
      <QueryList
        query={query}
        empty={<EmptyState icon="chart-box-outline" message={t(`${list}.empty`)} />}
        renderItem={({ item }) => <Row item={item} options={options} />}
      />
    </Screen>
  );
};

/** Every row of one of the lists that Reports previews. */
export const ReportListScreen = ({ route }) => {
  const { t } = useTranslation('reports');
  return (
    <OwnerOnlyScreen title={t('title')}>
      <ReportList {...route.params} />
    </OwnerOnlyScreen>
  );
};
