import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatDateTime, formatQuantity, joinDetails } from '../../../localization';
import { RouteName } from '../../../navigation/routeNames';
import { AppText, IconTile, ListRow } from '../../../widgets';

const ICONS_BY_KIND = {
  entry: 'package-variant-closed-plus',
  purchase: 'truck-outline',
  sale: 'receipt-text-outline',
  cancellation: 'close-circle-outline',
  sale_return: 'keyboard-return',
  supplier_return: 'truck-delivery-outline',
  supplier_return_reversal: 'keyboard-return',
  count: 'counter',
  write_off: 'trash-can-outline',
  repack: 'swap-horizontal',
  correction: 'sync',
};

/** Packs with loose units go in brackets, because `−5 strips + 4` would read as a subtraction. */
const formatDelta = (quantityDelta, units) => {
  if (quantityDelta === 0) {
    return '0';
  }
  const text = formatQuantity(Math.abs(quantityDelta), units);
  return `${quantityDelta > 0 ? '+' : '−'}${text.includes('+') ? `(${text})` : text}`;
};

/** One change to a batch's stock. A press opens its bill or purchase. */
export const MovementRow = ({ movement, units }) => {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const { billId, purchaseId, quantityDelta } = movement;
  const kind = movement.kind in ICONS_BY_KIND ? movement.kind : 'correction';
  const source = joinDetails(movement.documentNumber, movement.buyerName, movement.reason);

  const openDocument = () =>
    billId
      ? navigation.navigate(RouteName.INVOICE, { billId })
      : navigation.navigate(RouteName.PURCHASE_EDITOR, { purchaseId });

  return (
    <ListRow
      leading={
        <IconTile icon={ICONS_BY_KIND[kind]} tone={quantityDelta > 0 ? 'success' : 'neutral'} />
      }
      title={t(`movements.${kind}`)}
      subtitle={source}
      value={formatDelta(quantityDelta, units)}
      onPress={billId || purchaseId ? openDocument : undefined}
    >
      <AppText variant="small" color="secondaryText">
        {joinDetails(formatDateTime(movement.createdAt), movement.createdByName)}
      </AppText>
    </ListRow>
  );
};
