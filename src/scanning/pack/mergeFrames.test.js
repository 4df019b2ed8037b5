import { createScanResult } from '../../../dev/standIns/scanResults';
import { mergePackFrames } from './mergeFrames';
import { parsePackText } from './parsePackText';

const mergeTexts = (frames, code) =>
  mergePackFrames(
    frames.map(textLines => parsePackText(createScanResult(textLines))),
    code
  );

test('the name and the batch come from different frames', () => {
  expect(mergeTexts([['Feveron 650'], ['B.No. FV2417']])).toMatchObject({
    name: 'Feveron 650',
    batchNo: 'FV2417',
  });
});

test('a single misread is outvoted', () => {
  const frames = ['FV2477', 'FV2417', 'FV2417', 'FV2417'].map(batchNo => [`B.No. ${batchNo}`]);
  expect(mergeTexts(frames)).toMatchObject({ batchNo: 'FV2417', lowConfidenceFields: [] });
});

test('a split vote is flagged', () => {
  expect(mergeTexts([['B.No. FV2477'], ['B.No. FV2417']]).lowConfidenceFields).toEqual(['batchNo']);
});

test('many frames of an unlabelled manufacturing date do not outvote the expiry', () => {
  expect(mergeTexts([['03/2026'], ['03/2026'], ['02/2028']]).expiry).toBe('2028-02-29');
});

test('a code overrides the text', () => {
  expect(mergeTexts([['B.No. FV2477']], { batchNo: 'FV2417' }).batchNo).toBe('FV2417');
});
