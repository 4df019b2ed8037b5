import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { stepQuantity } from '../../../domain/cart';
import { useCartActions } from '../../../hooks/useCart';
import { formatPercent, formatQuantity } from '../../../localization';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppText, IconAction, QuantityStepper, Tag, Touchable } from '../../../widgets';
import { useOpenCartSheet } from './cartContext';
import { useRemoveLine } from './useRemoveLine';

/** A cart line's quantity, discount, schedule and remove button. */
export const LineControls = ({ line }) => {
  const { t } = useTranslation('billing');
  const openSheet = useOpenCartSheet();
  const { updateCartLine } = useCartActions();
  const removeLine = useRemoveLine();
  const { id: lineId, name, schedule, discountBasisPoints } = line;
  const hasDiscount = discountBasisPoints > 0;

  const setQuantity = quantity => updateCartLine({ lineId, changes: { quantity } });
  const stepBy = direction => {
    const quantity = stepQuantity(line, direction);
    return quantity > 0 ? setQuantity(quantity) : removeLine(lineId);
  };

  return (
    <View style={styles.controls}>
      <QuantityStepper
        label={t('line.quantity', { name })}
        value={line.quantity}
        minimum={1}
        displayText={formatQuantity(line.quantity, line)}
        onChange={setQuantity}
        onDecrement={() => stepBy(-1)}
        onIncrement={() => stepBy(1)}
        onPressValue={line.unitsPerPack > 1 ? () => openSheet('quantity', { line }) : undefined}
      />
      <Touchable
        label={t('discount.line', { name })}
        accessibilityValue={{ text: formatPercent(discountBasisPoints) }}
        style={styles.discount}
        onPress={() => openSheet('lineDiscount', { line })}
      >
        <AppText
          variant={hasDiscount ? 'smallStrong' : 'small'}
          color={hasDiscount ? 'success' : 'secondaryText'}
        >
          {t('discount.off', { value: formatPercent(discountBasisPoints) })}
        </AppText>
      </Touchable>
      <View style={styles.trailing}>
        {schedule !== 'none' && (
          <Tag label={schedule === 'H' ? t('line.prescription') : schedule} />
        )}
        <IconAction
          icon="trash-can-outline"
          color="secondaryText"
          label={t('line.remove', { name })}
          onPress={() => removeLine(lineId)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  discount: {
    justifyContent: 'center',
    minHeight: sizes.minimumTouchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  trailing: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
});
