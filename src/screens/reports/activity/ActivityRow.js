import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatMoneyShort, formatTimeOfDay, joinDetails } from '../../../localization';
import { RouteName } from '../../../navigation/routeNames';
import { AppText, IconTile, ListRow } from '../../../widgets';
import { formatQuantityWithUnit } from '../reportFormats';

const MONEY = { formatValue: value => formatMoneyShort(value) };
const QUANTITY = { formatValue: formatQuantityWithUnit };
const BATCH_ROUTE = { routeName: RouteName.BATCH, parameter: 'batchId' };

const PRESENTATION_BY_KIND = {
  cancellation: {
    ...MONEY,
    icon: 'file-cancel-outline',
    tone: 'danger',
    routeName: RouteName.INVOICE,
    parameter: 'billId',
  },
  saleReturn: {
    ...MONEY,
    icon: 'keyboard-return',
    tone: 'warning',
    routeName: RouteName.CREDIT_NOTE,
    parameter: 'saleReturnId',
  },
  writeOff: { ...QUANTITY, ...BATCH_ROUTE, icon: 'trash-can-outline', tone: 'danger' },
  count: { ...QUANTITY, ...BATCH_ROUTE, icon: 'clipboard-check-outline', tone: 'neutral' },
  priceChange: { ...MONEY, ...BATCH_ROUTE, icon: 'tag-outline', tone: 'primary' },
  paymentReversal: {
    ...MONEY,
    icon: 'cash-refund',
    tone: 'warning',
    routeName: RouteName.CUSTOMER,
    parameter: 'customerId',
  },
  payout: { ...MONEY, icon: 'cash-minus', tone: 'neutral' },
};

/** One `listActivity` row. A press opens its record. */
export const ActivityRow = ({ event }) => {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { icon, tone, formatValue, routeName, parameter } = PRESENTATION_BY_KIND[event.kind];
  // An emptied batch downloads with the history, so its event can arrive before it.
  const hasRecord = event.subject !== null;
  const hasPreviousValue = hasRecord && event.previousValue !== null;
  const openRecord = () => navigation.navigate(routeName, { [parameter]: event.recordId });

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={t(`activity.events.${event.kind}`)}
      subtitle={joinDetails(event.subject, event.batchNo, event.reason && `“${event.reason}”`)}
      value={hasRecord ? formatValue(event.value, event) : null}
      valueCaption={
        hasPreviousValue && t('activity.was', { value: formatValue(event.previousValue, event) })
      }
      onPress={routeName && hasRecord ? openRecord : undefined}
    >
      <AppText variant="small">
        {joinDetails(event.userName, formatTimeOfDay(event.occurredAt))}
      </AppText>
    </ListRow>
  );
};
