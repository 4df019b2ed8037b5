import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoneyShort, joinDetails } from '../../localization';
import { colors, radius, spacing } from '../../theme';
import { AppText, Inline } from '../../widgets';

import { getBalanceLabel } from './balanceText';

const FIGURES = [
  ['openingBalancePaise', 'suppliers:balance.opening'],
  ['purchasedPaise', 'suppliers:balance.purchased'],
  ['paidPaise', 'suppliers:balance.paid'],
  ['creditedPaise', 'suppliers:balance.credited'],
];

/** A supplier's balance and the sums that make it up. */
export const SupplierSummary = ({ supplier }) => {
  const { t } = useTranslation('suppliers');
  const figures = supplier.openingBalancePaise === 0 ? FIGURES.slice(1) : FIGURES;
  const details = joinDetails(supplier.phone, supplier.gstin, supplier.drugLicence);
  return (
    <>
      <View style={styles.panel}>
        <AppText variant="small" color="onDarkSecondary">
          {getBalanceLabel(supplier.balancePaise, t)}
        </AppText>
        <AppText variant="display" color="onDark">
          {formatMoneyShort(Math.abs(supplier.balancePaise))}
        </AppText>
        <Inline isWrapping justify="space-between" gap="md" style={styles.figures}>
          {figures.map(([field, labelKey]) => (
            <View key={field}>
              <AppText variant="caption" color="onDarkSecondary">
                {t(labelKey)}
              </AppText>
              <AppText variant="amount" color="onDark">
                {formatMoneyShort(supplier[field])}
              </AppText>
            </View>
          ))}
        </Inline>
      </View>
      {details ? (
        <AppText variant="small" color="secondaryText" selectable>
          {details}
        </AppText>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, borderRadius: radius.control, backgroundColor: colors.darkPanel },
  figures: { marginTop: spacing.sm },
});
