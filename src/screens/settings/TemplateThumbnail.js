import Svg, { Rect } from 'react-native-svg';

import { documentColors } from '../../theme/documentColors';

const { paper, ink, black, strongRule, shade, orange, orangeTint, navy, green, greenTint } =
  documentColors;

const SIZE = 56;

/** Returns `count` text lines as `[x, y, width, height, colour]` rectangles. */
const createLines = (x, y, width, count, spacing = 4) =>
  Array.from({ length: count }, (_, index) => [x, y + index * spacing, width, 1, strongRule]);

/** By template number: the sheet `[x, y, width, height]`, and the shapes that sketch its layout. */
const SKETCHES = {
  1: {
    sheet: [10, 3, 36, 50],
    shapes: [
      [20, 8, 16, 3, ink],
      [14, 15, 28, 1, ink],
      [14, 19, 28, 4, shade],
      ...createLines(14, 26, 28, 4),
      [30, 44, 12, 3, ink],
    ],
  },
  2: {
    sheet: [8, 1, 40, 54],
    shapes: [
      [22, 5, 12, 2, ink],
      [12, 20, 32, 4, shade],
      ...createLines(12, 10, 32, 5, 10),
      ...[12, 33, 43].map(x => [x, 10, 1, 41, strongRule]),
      [24, 20, 1, 20, strongRule],
      [15, 14, 12, 2, ink],
    ],
  },
  3: {
    sheet: [8, 1, 40, 54],
    shapes: [
      [12, 5, 32, 10, orange],
      [12, 18, 15, 6, orangeTint],
      [29, 18, 15, 6, orangeTint],
      ...createLines(12, 28, 32, 3),
      [30, 41, 14, 9, orangeTint],
      [32, 44, 10, 3, orange],
    ],
  },
  4: {
    sheet: [2, 10, 52, 36],
    shapes: [
      [6, 14, 14, 3, navy],
      ...createLines(40, 14, 10, 2, 2),
      [6, 21, 44, 3, navy],
      ...createLines(6, 27, 44, 3, 3),
      [37, 38, 13, 4, navy],
    ],
  },
  5: {
    sheet: [8, 1, 40, 54],
    shapes: [
      [11, 4, 11, 48, greenTint],
      [11, 4, 11, 2, green],
      [25, 5, 16, 4, green],
      ...createLines(25, 15, 19, 5),
      [35, 38, 9, 3, green],
    ],
  },
  6: {
    sheet: [15, 1, 26, 54],
    shapes: [
      [22, 5, 12, 3, black],
      ...createLines(18, 13, 20, 6),
      [18, 38, 20, 2, black],
      [24, 43, 8, 8, black],
    ],
  },
  7: {
    sheet: [19, 1, 18, 54],
    shapes: [
      [22, 5, 8, 2, black],
      [22, 10, 12, 5, black],
      ...createLines(22, 19, 12, 6),
      [22, 44, 7, 7, black],
    ],
  },
};

const toRectProps = ([x, y, width, height]) => ({ x, y, width, height });

/** A sketch of an invoice template's paper shape and layout. */
export const TemplateThumbnail = ({ templateNo }) => {
  const { sheet, shapes } = SKETCHES[templateNo];
  return (
    <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${SIZE} ${SIZE}`}>
      <Rect {...toRectProps(sheet)} rx={2} fill={paper} stroke={strongRule} strokeWidth={0.75} />
      {shapes.map(shape => (
        <Rect key={shape.join()} {...toRectProps(shape)} fill={shape[4]} />
      ))}
    </Svg>
  );
};
