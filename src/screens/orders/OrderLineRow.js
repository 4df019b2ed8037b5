import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatQuantity, joinDetails } from '../../localization';
import { colors, spacing } from '../../theme';
import { ActionMenu, AppText, Inline, ListRow, QuantityStepper } from '../../widgets';

import { formatOrderedCount } from './orderText';

const describeStock = (medicine, t) => {
  if (!medicine) {
    return t('order.notStocked');
  }
  return joinDetails(
    medicine.quantity > 0
      ? t('order.stock', { quantity: formatQuantity(medicine.quantity, medicine) })
      : t('order.outOfStock'),
    medicine.reorderLevel !== null && t('order.level', { count: medicine.reorderLevel })
  );
};

const getDeliveryTag = ({ packCount, undeliveredCount: count }, t) => {
  if (count === 0) {
    return { tone: 'success', icon: 'check', label: t('order.delivered') };
  }
  const label = count < packCount ? t('order.partlyDelivered', { count }) : t('order.undelivered');
  return { tone: 'warning', label };
};

/** A line of an order that has left its draft. */
export const OrderLineRow = ({ line, isReceived }) => {
  const { t } = useTranslation('orders');
  return (
    <ListRow
      title={line.name}
      subtitle={describeStock(line.medicine, t)}
      value={formatOrderedCount(line)}
      tag={isReceived ? getDeliveryTag(line, t) : undefined}
    />
  );
};

/** A line of a draft order. */
export const DraftLineRow = ({ line, onChange, onMove, onRemove }) => {
  const { t } = useTranslation('orders');
  const { name } = line;
  const actions = [
    { label: t('order.move'), icon: 'truck-outline', onPress: onMove },
    { label: t('order.remove'), icon: 'trash-can-outline', isDestructive: true, onPress: onRemove },
  ];
  return (
    <Inline isWrapping justify="flex-end" gap="xs" style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="small" color="secondaryText">
          {describeStock(line.medicine, t)}
        </AppText>
      </View>
      <Inline gap="xs">
        <QuantityStepper
          label={t('order.quantity', { name })}
          value={line.packCount}
          displayText={formatOrderedCount(line)}
          minimum={1}
          onChange={onChange}
        />
        <ActionMenu
          title={name}
          label={t('order.lineActions', { name })}
          actions={actions}
          style={styles.menu}
        />
      </Inline>
    </Inline>
  );
};

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingVertical: 11, backgroundColor: colors.card },
  texts: { flexBasis: 150, flexGrow: 1 },
  menu: { marginLeft: -spacing.xs },
});
