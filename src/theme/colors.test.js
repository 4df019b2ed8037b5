import { processColor } from 'react-native';

import { colors, tones } from './colors';

const getLuminance = hexColor => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const pairColors = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));

test.each([
  ...pairColors(
    ['text', 'secondaryText', 'primary', 'success', 'warning', 'danger'],
    ['card', 'background', 'panel', 'primaryTint', 'warningTint']
  ),
  ...pairColors(['onDark'], ['primary', 'primaryPressed', 'danger', 'darkPanel', 'text']),
  ...pairColors(['onDarkSecondary', 'primaryMuted'], ['darkPanel']),
  ['secondaryText', 'border'],
])('%s text on %s meets WCAG AA', (foreground, background) => {
  expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries(tones))('the %s tone meets WCAG AA', (name, tone) => {
  expect(getContrastRatio(tone.foreground, tone.background)).toBeGreaterThanOrEqual(4.5);
});

test('an unchecked control meets the WCAG contrast for graphics', () => {
  expect(getContrastRatio(colors.control, colors.background)).toBeGreaterThanOrEqual(3);
});

test('no colour has the ARGB value 0, which Android reads as unset', () => {
  expect(Object.keys(colors).filter(name => processColor(colors[name]) === 0)).toEqual([]);
});
