import { countDaysBetween } from '../../domain/dates';
import { parseAmountPaise } from '../../parsing/numbers';
import { getHorizontalGap } from '../geometry/words';
import { hasUncertainBatchCharacters, MIN_WORD_CONFIDENCE } from '../misreads';
import { findMaximum, findMinimum } from '../statistics';
import { listPackLines } from './packLines';
import { listNameCandidates } from './packName';
import { tokenizePackLine } from './packTokens';

export const PACK_FIELDS = ['name', 'batchNo', 'expiry', 'mrpPaise', 'unitsPerPack'];

const MIN_SHELF_LIFE_DAYS = 150;
const MAX_SHELF_LIFE_DAYS = 5 * 366;
// In line heights.
const MAX_LABEL_DISTANCE = 6;
// Of two candidates equally near, the lower one wins.
const TIE_BREAK_DISTANCE = 0.1;

const filterByType = (tokens, type) => tokens.filter(token => token.type === type);

/** Returns the token after `token` on its line, if any. */
const getNextToken = (tokens, token) => {
  const nextToken = tokens[tokens.indexOf(token) + 1];
  return nextToken?.line === token.line ? nextToken : undefined;
};

/** Distance in line heights. Values are printed in wide columns, so horizontal distance counts less. */
const measureDistance = (first, second) =>
  first.line.isTransposed === second.line.isTransposed
    ? (Math.abs(first.y - second.y) + Math.max(0, getHorizontalGap(first, second)) / 4) /
      first.line.height
    : Infinity;

const findNearest = (candidates, anchors) => {
  const getDistance = candidate =>
    Math.min(
      ...anchors.map(
        anchor =>
          measureDistance(anchor, candidate) + (candidate.y < anchor.y ? TIE_BREAK_DISTANCE : 0)
      )
    );
  return findMinimum(
    candidates.filter(candidate => getDistance(candidate) <= MAX_LABEL_DISTANCE),
    getDistance
  );
};

/** Returns the type of the label that precedes `date` on its line, or else of the nearest one. */
const findDateLabelType = (tokens, date) => {
  const labels = tokens.filter(token => ['madeLabel', 'expiryLabel'].includes(token.type));
  return (labels.find(label => getNextToken(tokens, label) === date) ?? findNearest(labels, [date]))
    ?.type;
};

const followsExpiryLabel = (tokens, date) =>
  filterByType(tokens, 'expiryLabel').some(label => getNextToken(tokens, label) === date);

const readExpiry = tokens => {
  const dates = filterByType(tokens, 'date');
  if (dates.length === 0) {
    return undefined;
  }
  const latestDate = findMaximum(dates, date => Date.parse(date.value));
  const earliestDate = findMinimum(dates, date => Date.parse(date.value));
  const shelfLifeDays = countDaysBetween(earliestDate.value, latestDate.value);
  // Values are often printed a row away from their labels, so the order of two dates decides.
  if (shelfLifeDays > 0) {
    const isUncertain =
      shelfLifeDays < MIN_SHELF_LIFE_DAYS ||
      shelfLifeDays > MAX_SHELF_LIFE_DAYS ||
      new Set(dates.map(date => date.value)).size > 2 ||
      (findDateLabelType(tokens, earliestDate) === 'expiryLabel' &&
        findDateLabelType(tokens, latestDate) === 'madeLabel') ||
      (followsExpiryLabel(tokens, earliestDate) && filterByType(tokens, 'madeLabel').length === 0);
    return { ...latestDate, isUncertain };
  }
  const labelType = findDateLabelType(tokens, latestDate);
  // One date beside two labels may be the manufacturing date, printed a row too low.
  const isUncertain = labelType === undefined || filterByType(tokens, 'madeLabel').length > 0;
  return labelType === 'madeLabel' ? undefined : { ...latestDate, isUncertain };
};

const isBatchLike = token =>
  token.type === 'code' && /\d/.test(token.value) && /^.{4,16}$/.test(token.value);

const readInlineBatch = (tokens, label) => {
  const first = getNextToken(tokens, label);
  if (first?.type !== 'code') {
    return undefined;
  }
  const second = getNextToken(tokens, first);
  // A lone letter is a suffix, or what a cut left of the next label.
  const isSingleLetter = /^[A-Z]$/.test(second?.value);
  const hasSecondPart =
    second?.type === 'code' &&
    (/\d/.test(second.value) || isSingleLetter) &&
    (first.value.length <= 4 || second.value.length <= 3) &&
    second.startIndex === first.endIndex + 1;
  const value = hasSecondPart ? `${first.value} ${second.value}` : first.value;
  const isUncertain = !/\d/.test(value) || value.length < 3 || (hasSecondPart && isSingleLetter);
  return { ...first, value, isUncertain };
};

const readBatchNo = tokens => {
  const labels = filterByType(tokens, 'batchLabel');
  const inlineBatches = labels.map(label => readInlineBatch(tokens, label)).filter(Boolean);
  if (inlineBatches.length > 0) {
    // A strip repeats its print, and the cut may shorten one copy.
    return findMaximum(inlineBatches, batch => batch.value.length);
  }
  // A number within a sentence is an address or a strength.
  const candidates = tokens.filter(
    token =>
      isBatchLike(token) &&
      filterByType(tokens, 'code').every(
        other =>
          other.line !== token.line ||
          other.value.length <= 3 ||
          other === token ||
          other.startIndex > token.startIndex
      )
  );
  const batch = findNearest(candidates, labels.length > 0 ? labels : filterByType(tokens, 'date'));
  return batch && { ...batch, isUncertain: labels.length === 0 || candidates.length > 1 };
};

const readMrp = tokens => {
  const labels = filterByType(tokens, 'priceLabel');
  const prices = filterByType(tokens, 'price');
  const inlinePrices = labels
    .map(label => getNextToken(tokens, label))
    .flatMap(token => {
      if (token?.type === 'code' && /^\d{1,5}$/.test(token.value)) {
        // Whole rupees are rare, and may be a price whose decimal point was not read.
        return [{ ...token, value: parseAmountPaise(token.value), isUncertain: true }];
      }
      return token?.type === 'price' ? [token] : [];
    });
  const price =
    inlinePrices[0] ??
    findNearest(prices, labels.length > 0 ? labels : filterByType(tokens, 'date'));
  return (
    price && {
      ...price,
      isUncertain:
        price.isUncertain ||
        labels.length === 0 ||
        prices.some(other => other.value !== price.value),
    }
  );
};

const readUnitsPerPack = tokens => {
  const [count] = filterByType(tokens, 'count');
  // `Pantorin 40 Tablets` names a strength, so a count without PER or FOR must start its line.
  const packCount = filterByType(tokens, 'packCount').find(token => token.startIndex === 0);
  return count ?? (packCount && { ...packCount, isUncertain: true });
};

/**
 * Reads one frame of a medicine pack.
 *
 * @param {import('../../services').ScanResult} scanResult
 * @returns {{name: string|null, batchNo: string|null, expiry: string|null, mrpPaise: number|null,
 *   unitsPerPack: number|null, lowConfidenceFields: string[], nameCandidates: string[]}}
 */
export const parsePackText = scanResult => {
  const lines = listPackLines(scanResult);
  const tokens = lines.flatMap(tokenizePackLine);
  const batch = readBatchNo(tokens);
  const nameCandidates = listNameCandidates(
    lines.filter(line => line !== batch?.line),
    tokens
  );
  const readings = {
    name: nameCandidates[0],
    batchNo: batch && {
      ...batch,
      isUncertain: batch.isUncertain || hasUncertainBatchCharacters(batch.value),
    },
    expiry: readExpiry(tokens),
    mrpPaise: readMrp(tokens),
    unitsPerPack: readUnitsPerPack(tokens),
  };
  return {
    ...Object.fromEntries(PACK_FIELDS.map(field => [field, readings[field]?.value ?? null])),
    lowConfidenceFields: PACK_FIELDS.filter(
      field => readings[field]?.isUncertain || readings[field]?.confidence < MIN_WORD_CONFIDENCE
    ),
    nameCandidates: nameCandidates.map(candidate => candidate.value),
  };
};
