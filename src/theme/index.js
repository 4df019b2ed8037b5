export { colors, tones } from './colors';
export { radius, shadows, sizes, spacing } from './metrics';
export { devanagariTextVariants, fonts, MAX_FONT_SCALE, textVariants } from './typography';
