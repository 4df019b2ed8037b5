import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCartSelector } from '../../../hooks/useCart';
import { formatMoneyShort } from '../../../localization';
import { selectCartTotalPaise, selectLineCount } from '../../../slices/cartSelectors';
import { sizes, spacing } from '../../../theme';
import { AppIcon, AppText, Touchable } from '../../../widgets';

/** The size and total of the cart while search results cover it. */
export const CartSummaryBar = memo(({ onPress }) => {
  const { t } = useTranslation('billing');
  const itemCount = t('common:counts.item', { count: useCartSelector(selectLineCount) });
  const total = formatMoneyShort(useCartSelector(selectCartTotalPaise));
  return (
    <Touchable
      label={t('checkout.showBill', { itemCount, total })}
      style={styles.bar}
      onPress={onPress}
    >
      <AppText variant="strong" style={styles.count}>
        {itemCount}{' '}
        <AppText variant="small" color="secondaryText">
          {t('checkout.inThisBill')}
        </AppText>
      </AppText>
      <AppText variant="amount">{total}</AppText>
      <AppIcon name="chevron-up" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  count: { flex: 1 },
});
