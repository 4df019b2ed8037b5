export const colors = {
  primary: '#c2410c',
  primaryPressed: '#9a3412',
  primaryTint: '#fff1e9',
  primaryMuted: '#f3b699',
  background: '#f5f8fc',
  panel: '#e9f0fa',
  card: '#ffffff',
  border: '#dfe6ef',
  inputBorder: '#c3cedc',
  control: '#7d8896',
  text: '#22272e',
  secondaryText: '#5a6472',
  darkPanel: '#2b3038',
  onDark: '#ffffff',
  onDarkSecondary: '#d0d7e2',
  success: '#157347',
  successTint: '#e4f5ec',
  danger: '#b91c1c',
  dangerPressed: '#8f1515',
  dangerTint: '#fde9e9',
  warning: '#7a5200',
  warningTint: '#fff3c4',
  scrim: 'rgba(34, 39, 46, 0.6)',
  camera: '#000000',
  // Android reads the keyword `transparent`, whose ARGB value is 0, as unset and draws text black.
  transparent: 'rgba(255, 255, 255, 0)',
};

/** Colour pairs for status. Each foreground meets WCAG AA on its background. */
export const tones = {
  neutral: { foreground: colors.secondaryText, background: colors.panel },
  primary: { foreground: colors.primary, background: colors.primaryTint },
  success: { foreground: colors.success, background: colors.successTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  danger: { foreground: colors.danger, background: colors.dangerTint },
};
