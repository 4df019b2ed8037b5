import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateLineGross } from '../../../domain/billTotals';
import { useCartSelector } from '../../../hooks/useCart';
import { formatMoney, joinDetails } from '../../../localization';
import { colors, spacing } from '../../../theme';
import { AppIcon, AppText, Inline, Touchable } from '../../../widgets';
import { describeBatch } from '../../shared/batchText';
import { useOpenCartSheet } from './cartContext';
import { LineControls } from './LineControls';
import { LineProblem } from './LineProblem';

/** One cart line. It subscribes to its own line, so other lines' changes do not render it. */
export const CartLine = memo(({ lineId }) => {
  const { t } = useTranslation('billing');
  const openSheet = useOpenCartSheet();
  const line = useCartSelector(carts => carts.open.lines.find(({ id }) => id === lineId));
  if (!line) {
    return null;
  }
  const amount = formatMoney(calculateLineGross(line));
  const batchText = describeBatch(line, t);

  return (
    <View style={styles.line}>
      <Touchable
        label={t('batch.change', { name: line.name })}
        accessibilityHint={joinDetails(amount, batchText)}
        style={styles.summary}
        onPress={() => openSheet('batch', { line })}
      >
        <Inline align="flex-start" gap="md">
          <AppText variant="strong" style={styles.name}>
            {line.name}
          </AppText>
          <AppText variant="amount">{amount}</AppText>
        </Inline>
        <Inline gap="xs">
          <AppText variant="small" color="secondaryText" style={styles.batch}>
            {batchText}
          </AppText>
          <AppIcon name="chevron-down" size={18} color="secondaryText" />
        </Inline>
      </Touchable>
      <LineControls line={line} />
      <LineProblem line={line} />
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    paddingBottom: spacing.md,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  name: { flex: 1 },
  batch: { flexShrink: 1 },
});
