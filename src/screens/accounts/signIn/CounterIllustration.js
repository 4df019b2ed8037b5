import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../../theme';

const VIEW_WIDTH = 160;
const VIEW_HEIGHT = 170;
const RECEIPT_OUTLINE = `M58 18a6 6 0 0 1 6-6h76a6 6 0 0 1 6 6v126${'l-5.5 6-5.5-6'.repeat(8)}z`;
const ITEM_WIDTHS = [40, 30, 44];
const TABLET_ROWS = [0, 1, 2, 3];
const TABLET_COLUMNS = [0, 1];

/** A printed bill behind a strip of tablets. */
export const CounterIllustration = ({ width }) => (
  <Svg
    width={width}
    height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
    viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    aria-hidden
  >
    <G transform="rotate(5 102 80)">
      <Path d={RECEIPT_OUTLINE} fill={colors.card} />
      <Rect x={99} y={22} width={6} height={18} rx={1.5} fill={colors.success} />
      <Rect x={93} y={28} width={18} height={6} rx={1.5} fill={colors.success} />
      <Rect x={80} y={46} width={44} height={5} rx={2.5} fill={colors.text} />
      {ITEM_WIDTHS.map((itemWidth, index) => (
        <G key={itemWidth} transform={`translate(68 ${64 + index * 13})`}>
          <Rect width={itemWidth} height={5} rx={2.5} fill={colors.border} />
          <Rect x={54} width={14} height={5} rx={2.5} fill={colors.control} />
        </G>
      ))}
      <Path d="M68 106h68" stroke={colors.control} strokeDasharray="3 3" />
      <Rect x={104} y={116} width={32} height={10} rx={5} fill={colors.primary} />
    </G>
    <G transform="rotate(-14 40 110)">
      <Rect x={14} y={64} width={52} height={94} rx={9} fill={colors.primary} />
      {TABLET_ROWS.flatMap(row =>
        TABLET_COLUMNS.map(column => (
          <G
            key={`${row}/${column}`}
            transform={`translate(${29 + column * 22} ${79.5 + row * 21})`}
          >
            <Circle r={8} fill={colors.primaryTint} />
            <Path
              d="M-4 4 4-4"
              stroke={colors.primaryMuted}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
          </G>
        ))
      )}
    </G>
  </Svg>
);
