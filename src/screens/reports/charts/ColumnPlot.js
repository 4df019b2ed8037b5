import Svg from 'react-native-svg';
import { VictoryAxis, VictoryBar } from 'victory-native';

import { colors } from '../../../theme';

const MAX_BAR_WIDTH = 32;
const BAR_WIDTH_RATIO = 0.76;
const MAX_CORNER_RADIUS = 3;

// Keeps the outer gridlines inside the canvas.
const PADDING = { top: 1, bottom: 1, left: 0, right: 0 };
const GRID_STYLE = { axis: { stroke: 'none' }, grid: { stroke: colors.border, strokeWidth: 1 } };

const hideTickLabel = () => null;

/** Draws one bar per value, centred in equal slots. A value below zero has no bar. */
export const ColumnPlot = ({
  values,
  maximum,
  gridValues,
  selectedIndex,
  color,
  selectedColor,
  width,
  height,
}) => {
  const barWidth = Math.min((width / values.length) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const frame = {
    standalone: false,
    width,
    height,
    padding: PADDING,
    domain: { x: [-0.5, values.length - 0.5], y: [0, maximum] },
  };
  return (
    <Svg width={width} height={height}>
      <VictoryAxis
        {...frame}
        dependentAxis
        tickValues={gridValues}
        tickFormat={hideTickLabel}
        style={GRID_STYLE}
      />
      <VictoryBar
        {...frame}
        data={values.map((y, x) => ({ x, y })).filter(({ y }) => y > 0)}
        barWidth={barWidth}
        cornerRadius={{ top: Math.min(barWidth / 4, MAX_CORNER_RADIUS) }}
        style={{
          data: { fill: ({ datum }) => (datum.x === selectedIndex ? selectedColor : color) },
        }}
      />
    </Svg>
  );
};
