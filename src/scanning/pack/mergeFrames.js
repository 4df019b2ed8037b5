import { groupItems } from '../../domain/collections';
import { findMaximum } from '../statistics';
import { PACK_FIELDS } from './parsePackText';

const MAX_NAME_CANDIDATE_COUNT = 4;

const voteOnField = (frames, field) => {
  const readFrames = frames.filter(frame => frame[field] !== null);
  const confidentFrames = readFrames.filter(frame => !frame.lowConfidenceFields.includes(field));
  const candidateFrames = confidentFrames.length > 0 ? confidentFrames : readFrames;
  const groups = [...groupItems(candidateFrames, frame => frame[field]).values()];
  // An uncertain date may be the manufacturing date, which is the earlier one.
  const majorityFrames = findMaximum(groups, group =>
    field === 'expiry' && confidentFrames.length === 0 ? Date.parse(group[0].expiry) : group.length
  );
  return {
    value: majorityFrames?.[0][field] ?? null,
    isUncertain:
      majorityFrames !== undefined &&
      (confidentFrames.length === 0 || 3 * majorityFrames.length <= 2 * candidateFrames.length),
  };
};

/**
 * Merges the `parsePackText` results of one pack by a vote per field. A field needs over two thirds
 * of the confident frames to go unflagged. What `code`, a `parseBarcode` result, holds is exact.
 */
export const mergePackFrames = (frames, code = {}) => {
  const votes = PACK_FIELDS.map(field => [
    field,
    code[field] ? { value: code[field], isUncertain: false } : voteOnField(frames, field),
  ]);
  const values = Object.fromEntries(votes.map(([field, vote]) => [field, vote.value]));
  const nameGroups = [
    ...groupItems(
      frames.flatMap(frame => frame.nameCandidates),
      name => name
    ).values(),
  ].sort((first, second) => second.length - first.length);
  return {
    ...values,
    lowConfidenceFields: votes.filter(([, vote]) => vote.isUncertain).map(([field]) => field),
    nameCandidates: [...new Set([values.name, ...nameGroups.map(([name]) => name)])]
      .filter(Boolean)
      .slice(0, MAX_NAME_CANDIDATE_COUNT),
  };
};
