import { getCenterX, getHorizontalGap } from '../geometry/words';
import { getCellType } from './cellCosts';

const SKIP_COST = 3.5;
const PUNCTUATION_SKIP_COST = 0.6;
const MAX_WORD_SPACE = 1.4;
// Once the columns' extents are measured, position outweighs the expectation of a value.
const MEASURED_REWARD_FACTOR = 0.4;

/** Before measurement, a number tends to lie right of its header and a text left of it. */
const getPositionCost = (word, column) => {
  const gap = Math.max(0, getHorizontalGap(word, column));
  if (column.field === 'name') {
    return 0.6 * gap + Math.min(2, Math.max(0, column.left - word.left));
  }
  if (column.isMeasured) {
    const overflow = Math.max(0, column.left - word.left) + Math.max(0, word.right - column.right);
    return 0.5 * gap + 0.12 * overflow;
  }
  const offset = getCenterX(word) - getCenterX(column);
  const isExpectedSide = getCellType(column.field).isNumeric === offset > 0;
  return (isExpectedSide ? 0.17 : 0.35) * gap + 0.05 * Math.abs(offset);
};

/** The cost of two neighbouring words being in one cell; it is negative if they look like one. */
const getJoinCost = (first, second) => {
  const gap = second.left - first.right;
  const gapCost = gap < MAX_WORD_SPACE ? -0.4 : Math.min(0.2 + 0.12 * gap, 1.6);
  return gapCost + (first.lineIndex === second.lineIndex ? -0.3 : 0.3);
};

const getSkipCost = word => (/[A-Za-z0-9]/.test(word.text) ? SKIP_COST : PUNCTUATION_SKIP_COST);

/**
 * Assigns a row's `words` to `columns` in order, at the least total cost of position and content.
 * A cell therefore need not line up with its header, and any column may be blank.
 *
 * @returns {{cells: Array<{column: object, words: object[], text: string}>, skippedWords: object[],
 *   cost: number}} `cost` excludes presence rewards, so that two column lists can be compared.
 */
export const alignRow = (words, columns, getCellCost) => {
  // states[wordCount] is the best assignment of that many words to the columns seen so far.
  let states = [{ total: 0, cost: 0 }];
  const extendBySkips = () =>
    words.forEach((word, index) => {
      const previous = states[index];
      const total = previous.total + getSkipCost(word);
      if (!(states[index + 1]?.total <= total)) {
        states[index + 1] = {
          total,
          cost: previous.cost + getSkipCost(word),
          previous,
          skippedWord: word,
        };
      }
    });

  extendBySkips();
  columns.forEach(column => {
    const { maxWordCount, presenceReward = 0 } = getCellType(column.field);
    const reward = presenceReward * (column.isMeasured ? MEASURED_REWARD_FACTOR : 1);
    const positionCosts = words.map(word => getPositionCost(word, column));
    const nextStates = [...states];
    words.forEach((firstWord, startIndex) => {
      const previous = states[startIndex];
      const lastIndex = Math.min(words.length, startIndex + maxWordCount) - 1;
      let layoutCost = 0;
      let text = '';
      for (
        let index = startIndex;
        index <= lastIndex && positionCosts[index] < 2 * SKIP_COST;
        index += 1
      ) {
        layoutCost +=
          positionCosts[index] +
          (index > startIndex ? getJoinCost(words[index - 1], words[index]) : 0);
        text += (index > startIndex ? ' ' : '') + words[index].text;
        const cellCost = layoutCost + getCellCost(column.field, text);
        const total = previous.total + cellCost - reward;
        if (total < nextStates[index + 1].total) {
          const cell = { column, words: words.slice(startIndex, index + 1), text };
          nextStates[index + 1] = { total, cost: previous.cost + cellCost, previous, cell };
        }
      }
    });
    states = nextStates;
    extendBySkips();
  });

  const steps = [];
  for (let state = states[words.length]; state.previous; state = state.previous) {
    steps.unshift(state);
  }
  return {
    cells: steps.flatMap(step => step.cell ?? []),
    skippedWords: steps.flatMap(step => step.skippedWord ?? []),
    cost: states[words.length].cost,
  };
};
