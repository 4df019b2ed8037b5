import { useTranslation } from 'react-i18next';

import { getReturnableBill } from '../../database/saleReturns';
import { countReturnableUnits } from '../../domain/saleReturn';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { EmptyState, QueryView, Screen } from '../../widgets';
import { ReturnForm } from './ReturnForm';

const isReturnable = bill =>
  bill.status === 'active' && bill.lines.some(line => countReturnableUnits(line) > 0);

/** Takes back items of the bill `billId`, or says why none can be taken back. */
export const SaleReturnScreen = ({ navigation, route }) => {
  const { t } = useTranslation('returns');
  const { billId } = route.params;
  const query = useLiveQuery(database => getReturnableBill(database, { billId }), [billId]);

  if (query.data && isReturnable(query.data)) {
    return <ReturnForm bill={query.data} navigation={navigation} />;
  }
  const isCancelled = query.data?.status === 'cancelled';
  return (
    <Screen title={t('title')} subtitle={query.data?.number}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={isCancelled ? 'cancel' : 'check-all'}
            title={isCancelled ? t('cancelledTitle') : t('completeTitle')}
            message={isCancelled ? t('errors.billCancelled') : t('completeMessage')}
            actionLabel={t('backToBill')}
            actionIcon="arrow-left"
            onAction={() => navigation.goBack()}
          />
        )}
      </QueryView>
    </Screen>
  );
};
