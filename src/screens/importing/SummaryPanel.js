import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatMoneyShort } from '../../localization';
import { roundToRupee } from '../../domain/money';
import { colors, radius, spacing } from '../../theme';
import { AppText } from '../../widgets';

const listFigures = (kind, { rowCounts, batchCount, valuePaise }) =>
  ({
    stock: [
      ['newMedicines', formatCount(rowCounts.created)],
      ['batches', formatCount(batchCount)],
      ['stockValue', formatMoneyShort(roundToRupee(valuePaise))],
    ],
    customers: [
      ['newBuyers', formatCount(rowCounts.created)],
      ['dues', formatMoneyShort(valuePaise)],
    ],
    catalogue: [['newMedicines', formatCount(rowCounts.created)]],
  })[kind];

/** The totals of an import, to compare with the old software's own. */
export const SummaryPanel = ({ kind, summary }) => {
  const { t } = useTranslation('importing');
  return (
    <View style={styles.panel}>
      {listFigures(kind, summary).map(([key, value]) => (
        <View
          key={key}
          accessible
          aria-label={`${t(`preview.${key}`)}, ${value}`}
          style={styles.figure}
        >
          <AppText variant="small" color="onDarkSecondary">
            {t(`preview.${key}`)}
          </AppText>
          <AppText variant="title" color="onDark">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.darkPanel,
  },
  figure: { flexGrow: 1, gap: 2 },
});
