import { sumValues } from '../../domain/collections';
import { findMaximum } from '../statistics';
import { solveLeastSquares } from './leastSquares';
import { getCenterX, getExtent, getHorizontalGap } from './words';

// The page's vertical displacement is interpolated between the knots of a grid.
const KNOT_COLUMN_COUNT = 18;
const KNOT_ROW_COUNT = 4;
const KNOT_COUNT = KNOT_COLUMN_COUNT * KNOT_ROW_COUNT;
const BENDING_WEIGHT = 0.05;
const TWISTING_WEIGHT = 1;
const DISPLACEMENT_WEIGHT = 0.000001;

// In character widths.
const MAX_PAIR_DISTANCE = 45;
const RADIUS_STEP = 9;
// In text heights.
const GROWTH_RESIDUAL_SCALE = 0.4;
const FINAL_RESIDUAL_SCALES = [0.3, 0.22];
const MAX_PAIR_OFFSET = 0.65;
const MAX_CANDIDATE_OFFSET = 4;
const PAIRS_PER_WORD = 2;

const getKnotIndex = (column, row) => row * KNOT_COLUMN_COUNT + column;

const locateOnAxis = (value, start, end, knotCount) => {
  const position = ((value - start) / (end - start || 1)) * (knotCount - 1);
  const index = Math.min(Math.floor(position), knotCount - 2);
  return [index, position - index];
};

/** Returns the bilinear weights of the four knots around a point, each times `sign`. */
const listKnotTerms = ([column, u], [row, v], sign) => [
  [getKnotIndex(column, row), sign * (1 - u) * (1 - v)],
  [getKnotIndex(column + 1, row), sign * u * (1 - v)],
  [getKnotIndex(column, row + 1), sign * (1 - u) * v],
  [getKnotIndex(column + 1, row + 1), sign * u * v],
];

/** Returns each word with its position on the grid, and the words near it. */
const createNodes = words => {
  const { left, right } = getExtent(words);
  const sortedWords = [...words].sort((first, second) => first.y - second.y);
  const [top, bottom] = [sortedWords[0].y, sortedWords[sortedWords.length - 1].y];
  const nodes = sortedWords.map(word => ({
    word,
    x: getCenterX(word),
    y: word.y,
    gridX: locateOnAxis(getCenterX(word), left, right, KNOT_COLUMN_COUNT),
    gridY: locateOnAxis(word.y, top, bottom, KNOT_ROW_COUNT),
    rightNodes: [],
    stackedNodes: [],
  }));
  nodes.forEach((node, index) => {
    for (
      let otherIndex = index + 1;
      nodes[otherIndex]?.y - node.y < MAX_CANDIDATE_OFFSET;
      otherIndex += 1
    ) {
      const other = nodes[otherIndex];
      if (getHorizontalGap(node.word, other.word) < -0.5) {
        node.stackedNodes.push(other);
        other.stackedNodes.push(node);
      } else if (Math.abs(node.x - other.x) <= MAX_PAIR_DISTANCE) {
        const [leftNode, rightNode] = node.x < other.x ? [node, other] : [other, node];
        leftNode.rightNodes.push(rightNode);
      }
    }
  });
  nodes.forEach(node => node.rightNodes.sort((first, second) => first.x - second.x));
  return nodes;
};

const createSmoothnessEquations = () =>
  Array.from({ length: KNOT_COUNT }, (unused, index) => {
    const column = index % KNOT_COLUMN_COUNT;
    const below = index + KNOT_COLUMN_COUNT;
    const bending = [
      [index, 1],
      [index + 1, -2],
      [index + 2, 1],
    ];
    const twisting = [
      [index, 1],
      [index + 1, -1],
      [below, -1],
      [below + 1, 1],
    ];
    return [
      { terms: [[index, 1]], target: 0, weight: DISPLACEMENT_WEIGHT },
      column < KNOT_COLUMN_COUNT - 2 && { terms: bending, target: 0, weight: BENDING_WEIGHT },
      column < KNOT_COLUMN_COUNT - 1 &&
        below < KNOT_COUNT && { terms: twisting, target: 0, weight: TWISTING_WEIGHT },
    ];
  })
    .flat()
    .filter(Boolean);

/** A cell centred between two text rows is about as close to the one as to the other. */
const isAmbiguousPair = (node, other) => {
  const ambiguityOffset = 2.2 * Math.abs(node.y - other.y);
  return (
    node.stackedNodes.some(stackedNode => Math.abs(stackedNode.y - other.y) < ambiguityOffset) ||
    other.stackedNodes.some(stackedNode => Math.abs(stackedNode.y - node.y) < ambiguityOffset)
  );
};

/** Neighbouring words of one recognised line are on one row, however steep it is. */
const isSameLine = (node, other) =>
  node.word.lineIndex === other.word.lineIndex &&
  getHorizontalGap(node.word, other.word) < 2 &&
  Math.abs(other.y - node.y) < 2 * MAX_PAIR_OFFSET;

/** Returns equations that level `node` with its nearest neighbours on the right. */
const createPairEquations = (node, isWithinRadius, residualScale) => {
  const isPair = other =>
    isSameLine(node, other) ||
    (isWithinRadius(node) &&
      isWithinRadius(other) &&
      Math.abs(other.y - node.y) < MAX_PAIR_OFFSET &&
      !isAmbiguousPair(node, other));
  return node.rightNodes
    .filter(isPair)
    .slice(0, PAIRS_PER_WORD)
    .map(other => {
      const scale = isSameLine(node, other) ? 2 * residualScale : residualScale;
      return {
        // Both ends use one grid y; otherwise squashing the page flat would level every pair.
        terms: [
          ...listKnotTerms(other.gridX, node.gridY, 1),
          ...listKnotTerms(node.gridX, node.gridY, -1),
        ],
        target: other.word.y - node.word.y,
        weight: 1 / (1 + ((other.y - node.y) / scale) ** 2) ** 2 / (1 + (other.x - node.x) / 20),
      };
    });
};

/** Returns the x around which the most words are already level with their right neighbour. */
const findLevelX = nodes => {
  const levelXs = nodes.flatMap(node => {
    const other = node.rightNodes.find(
      candidate => Math.abs(candidate.y - node.y) < MAX_PAIR_OFFSET
    );
    return other && other.x - node.x < 2 * RADIUS_STEP && Math.abs(other.y - node.y) < 0.15
      ? [(node.x + other.x) / 2]
      : [];
  });
  const samples = levelXs.filter((x, index) => index % Math.ceil(levelXs.length / 50) === 0);
  return (
    findMaximum(
      samples,
      x => levelXs.filter(otherX => Math.abs(otherX - x) < RADIUS_STEP).length
    ) ?? nodes[0].x
  );
};

/**
 * Moves normalised `words` vertically so that the rows of a curved or folded page are level. On a
 * steep part of the page a word's nearest neighbour is in another row, so the fit starts where the
 * page is level and grows outwards, each step extrapolating the slope of the last.
 *
 * @returns {object[]} Each word with `displacement`, the distance that it moved.
 */
export const straightenRows = words => {
  const nodes = createNodes(words);
  const smoothnessEquations = createSmoothnessEquations();
  const levelX = findLevelX(nodes);
  const fitWithinRadius = (radius, residualScale) => {
    const isWithinRadius = node => Math.abs(node.x - levelX) <= radius;
    const pairEquations = nodes.flatMap(node =>
      createPairEquations(node, isWithinRadius, residualScale)
    );
    const knots = solveLeastSquares([...smoothnessEquations, ...pairEquations], KNOT_COUNT);
    nodes.forEach(node => {
      const terms = listKnotTerms(node.gridX, node.gridY, 1);
      node.y = node.word.y - sumValues(terms.map(term => knots[term[0]] * term[1]));
    });
  };
  const maxRadius = Math.max(...nodes.map(node => Math.abs(node.x - levelX)));
  const stepCount = Math.min(Math.ceil(maxRadius / RADIUS_STEP), KNOT_COLUMN_COUNT);
  for (let step = 1; step <= stepCount; step += 1) {
    fitWithinRadius((maxRadius * step) / stepCount, GROWTH_RESIDUAL_SCALE);
  }
  FINAL_RESIDUAL_SCALES.forEach(residualScale => fitWithinRadius(Infinity, residualScale));
  return nodes.map(node => ({ ...node.word, y: node.y, displacement: node.word.y - node.y }));
};
