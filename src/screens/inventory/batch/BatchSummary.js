import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sumField } from '../../../domain/money';
import { formatExpiry, formatMoney, formatQuantity } from '../../../localization';
import { spacing } from '../../../theme';
import { Banner, Card, SectionHeading, Stack, SummaryPanel, ValueRow } from '../../../widgets';
import { formatStock, getBatchTag, getBatchUnits } from '../stockLabels';
import { useAlertDate } from '../useAlertDate';

const listDistinct = (rows, field) =>
  Array.from(new Set(rows.map(row => row[field]))).filter(value => value !== null);

/** The stock and prices of `batch`, above its movements. */
export const BatchSummary = ({ medicine, batch }) => {
  const { t } = useTranslation('inventory');
  const alertDate = useAlertDate();
  const units = getBatchUnits(medicine, batch);
  const shortfall = -sumField(batch.rows, 'quantity');
  const costText = listDistinct(batch.rows, 'purchaseRatePaise').map(formatMoney).join(', ');
  const supplierText = listDistinct(batch.rows, 'supplierName').join(', ');
  const packName = t(`common:unitNames.${medicine.packUnit}`).toLowerCase();

  return (
    <Stack style={styles.summary}>
      {shortfall > 0 && (
        <Banner
          tone="danger"
          message={t('batch.shortfall', { quantity: formatQuantity(shortfall, units) })}
        />
      )}
      <SummaryPanel
        label={t('batch.inStock')}
        value={formatStock(batch.quantity, units)}
        tags={[batch.quantity > 0 && getBatchTag(batch, alertDate)].filter(Boolean)}
        figures={[
          {
            label: t('common:labels.expiry'),
            value: batch.expiry ? formatExpiry(batch.expiry) : t('common:labels.none'),
          },
          { label: t('common:labels.mrp'), value: formatMoney(batch.mrpPaise) },
          { label: t('fields.purchaseRate'), value: costText || t('batch.unknownCost') },
        ]}
      />
      {(batch.unitsPerPack > 1 || supplierText !== '') && (
        <Card>
          {batch.unitsPerPack > 1 && (
            <ValueRow
              label={t(`fields.unitsPerPack.${medicine.looseUnit}`, { packName })}
              value={batch.unitsPerPack}
            />
          )}
          {supplierText !== '' && <ValueRow label={t('fields.supplier')} value={supplierText} />}
        </Card>
      )}
      <SectionHeading title={t('batch.movements')} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, paddingBottom: spacing.sm },
});
