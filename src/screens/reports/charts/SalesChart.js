import { Suspense, lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../localization';
import { colors, spacing } from '../../../theme';
import { AppText, Touchable } from '../../../widgets';
import { formatRupees } from '../reportFormats';

import { formatAxisAmount, getAxisMaximum } from './axisScale';

const ColumnPlot = lazy(async () => ({ default: (await import('./ColumnPlot')).ColumnPlot }));

const SALES_HEIGHT = 132;
const BILLS_HEIGHT = 26;
const AXIS_WIDTH = 36;
const HALF_LABEL_HEIGHT = 9;

// Up to this many bars, each has a label. More have one at each end and one in the middle.
const MAX_LABELLED_BAR_COUNT = 5;

const AxisLabel = props => (
  <AppText variant="caption" color="secondaryText" numberOfLines={1} {...props} />
);

const PeriodLabels = ({ points }) => {
  const isEachLabelled = points.length <= MAX_LABELLED_BAR_COUNT;
  const labelledPoints = isEachLabelled
    ? points
    : [0, Math.floor(points.length / 2), points.length - 1].map(index => points[index]);
  return (
    <View aria-hidden style={styles.periodLabels}>
      {labelledPoints.map(({ title, label }) => (
        <AxisLabel key={title} align="center" style={isEachLabelled && styles.slot}>
          {label}
        </AxisLabel>
      ))}
    </View>
  );
};

/**
 * Sales as bars above a strip of bill counts. `points` are `{title, label, salesPaise, billCount}`,
 * and a press on one calls `onSelect` with its index.
 */
export const SalesChart = ({ points, selectedIndex, onSelect }) => {
  const { t } = useTranslation('reports');
  const [width, setWidth] = useState(0);
  const amounts = points.map(point => point.salesPaise);
  const billCounts = points.map(point => point.billCount);
  const maximum = getAxisMaximum(Math.max(...amounts));
  const gridValues = [maximum, maximum / 2, 0];

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        <View style={styles.amountLabels}>
          {gridValues.map(value => (
            <AxisLabel key={value}>{formatAxisAmount(value)}</AxisLabel>
          ))}
        </View>
        <AxisLabel>{t('chart.bills')}</AxisLabel>
      </View>
      <View style={styles.slot}>
        <View style={styles.plots} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && (
            <Suspense>
              <ColumnPlot
                {...{ maximum, gridValues, selectedIndex, width }}
                values={amounts}
                height={SALES_HEIGHT}
                color={colors.primaryMuted}
                selectedColor={colors.primary}
              />
              <ColumnPlot
                {...{ selectedIndex, width }}
                values={billCounts}
                maximum={Math.max(1, ...billCounts)}
                gridValues={[0]}
                height={BILLS_HEIGHT}
                color={colors.inputBorder}
                selectedColor={colors.darkPanel}
              />
            </Suspense>
          )}
          <View style={styles.targets}>
            {points.map(({ title, salesPaise, billCount }, index) => (
              <Touchable
                key={title}
                label={joinDetails(
                  title,
                  formatRupees(salesPaise),
                  t('common:counts.bill', { count: billCount })
                )}
                aria-selected={index === selectedIndex}
                onPress={() => onSelect(index)}
                style={styles.slot}
                pressedStyle={styles.pressed}
              />
            ))}
          </View>
        </View>
        <PeriodLabels points={points} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginTop: spacing.sm },
  axis: { minWidth: AXIS_WIDTH, gap: spacing.sm, paddingRight: spacing.xs },
  amountLabels: {
    justifyContent: 'space-between',
    height: SALES_HEIGHT + 2 * HALF_LABEL_HEIGHT,
    marginTop: -HALF_LABEL_HEIGHT,
  },
  plots: { justifyContent: 'space-between', height: SALES_HEIGHT + spacing.sm + BILLS_HEIGHT },
  targets: { position: 'absolute', inset: 0, flexDirection: 'row' },
  slot: { flex: 1 },
  pressed: { backgroundColor: colors.text, opacity: 0.08 },
  periodLabels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
});
