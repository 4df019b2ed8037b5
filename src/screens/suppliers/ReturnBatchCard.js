import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isExpired } from '../../domain/dates';
import { formatMoney, formatQuantity, joinDetails } from '../../localization';
import { spacing } from '../../theme';
import { AppText, Card, CheckboxRow, Inline, QuantityStepper, Tag } from '../../widgets';

/** A batch that can go back to its supplier. A `quantity` of 0 leaves it out of the return. */
export const ReturnBatchCard = ({ line: { batch, quantity, creditPaise }, today, onChange }) => {
  const { t } = useTranslation('suppliers');
  const { name, expiry } = batch;
  const hasExpired = isExpired(expiry, today);
  return (
    <Card style={styles.card}>
      <Inline>
        <CheckboxRow
          label={name}
          description={joinDetails(
            batch.batchNo,
            t('returns.inStock', { quantity: formatQuantity(batch.quantity, batch) })
          )}
          value={quantity > 0}
          onChange={isChecked => onChange(isChecked ? batch.quantity : 0)}
          style={styles.checkbox}
        />
        <Tag
          tone={hasExpired ? 'danger' : 'warning'}
          label={t(hasExpired ? 'returns.expired' : 'returns.expires', { expiry })}
        />
      </Inline>
      {quantity > 0 && (
        <Inline justify="space-between" isWrapping style={styles.figures}>
          <QuantityStepper
            label={t('returns.quantity', { name })}
            value={quantity}
            displayText={formatQuantity(quantity, batch)}
            step={batch.unitsPerPack}
            maximum={batch.quantity}
            onChange={onChange}
          />
          {creditPaise === null ? (
            <AppText variant="small" color="secondaryText">
              {t('returns.unknownCost')}
            </AppText>
          ) : (
            <AppText variant="amount">{formatMoney(creditPaise)}</AppText>
          )}
        </Inline>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  checkbox: { flex: 1 },
  figures: { paddingBottom: spacing.xs },
});
