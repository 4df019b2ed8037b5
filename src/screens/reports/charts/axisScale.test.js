import '../../../localization';

import { formatAxisAmount, getAxisMaximum } from './axisScale';

test.each([
  [-500, '100'],
  [48_210_00, '50k'],
  [50_000_00, '50k'],
  [1_50_000_00, '1.6L'],
  [1_10_00_000_00, '1.2Cr'],
])('a peak of %i paise has the axis maximum %s', (peakPaise, expectedLabel) => {
  expect(formatAxisAmount(getAxisMaximum(peakPaise))).toBe(expectedLabel);
});
