import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { RouteName } from '../../../navigation/routeNames';
import { Banner, Card, ListRow, QueryView } from '../../../widgets';

import { EmptyNote } from './EmptyNote';
import { REPORT_LISTS } from './reportLists';

const ROW_COUNT = 8;

/** The first rows of one of `REPORT_LISTS`, with a link to the rest. */
export const ListPreview = ({ list, options }) => {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { listRows, Row, getSummary } = REPORT_LISTS[list];
  const query = useLiveQuery(
    database => listRows(database, { ...options, limit: ROW_COUNT + 1 }),
    [listRows, options]
  );

  return (
    <QueryView query={query}>
      {rows => (
        <>
          {getSummary && rows.length > 0 && (
            <Banner tone="neutral" icon="timer-sand" message={getSummary(rows[0], t)} />
          )}
          <Card isFlush>
            {rows.length === 0 && <EmptyNote message={t(`${list}.empty`)} />}
            {rows.slice(0, ROW_COUNT).map(item => (
              <Row key={item.id} item={item} options={options} />
            ))}
            {rows.length > ROW_COUNT && (
              <ListRow
                title={t('common:actions.seeAll')}
                color="primary"
                hasChevron
                onPress={() => navigation.navigate(RouteName.REPORT_LIST, { list, options })}
              />
            )}
          </Card>
        </>
      )}
    </QueryView>
  );
};
