import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../../../theme';

/** The launcher icon: a ledger with a medical cross. The paths are those of assets/brand/logo.svg. */
export const BrandMark = ({ size }) => (
  <Svg width={size} height={size} viewBox="18 19 72 72" aria-hidden>
    <Rect x={18} y={19} width={72} height={72} rx={18} fill={colors.primary} />
    <Path d="M60 72h8v11l-4-3-4 3z" fill={colors.warningTint} />
    <Path d="M35 64h38v8.5a2.5 2.5 0 0 1-2.5 2.5H41a6 6 0 0 1-6-6z" fill={colors.text} />
    <Path d="M41.5 66H73v6.5H41.5a3.25 3.25 0 0 1 0-6.5z" fill={colors.primaryMuted} />
    <Path d="M43 29h27a3 3 0 0 1 3 3v32a2 2 0 0 1-2 2H43z" fill={colors.card} />
    <Path d="M41 29h2.5v37h-2a3.25 3.25 0 0 0-3.25 3.25H35V35a6 6 0 0 1 6-6z" fill={colors.text} />
    <Rect x={54.5} y={37.5} width={7.5} height={20} rx={1.8} fill={colors.success} />
    <Rect x={48.25} y={43.75} width={20} height={7.5} rx={1.8} fill={colors.success} />
  </Svg>
);
