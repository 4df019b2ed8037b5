/** Inks of invoices and other documents. Each stays legible on a black-and-white printer. */
export const documentColors = {
  paper: '#ffffff',
  ink: '#22272e',
  mutedInk: '#5a6472',
  black: '#000000',
  rule: '#dfe6ef',
  strongRule: '#8a94a3',
  shade: '#e9f0fa',
  backdrop: '#f5f8fc',
  orange: '#c2410c',
  orangeTint: '#fff1e9',
  green: '#14624a',
  greenTint: '#e9f5ef',
  navy: '#1e3a6e',
  danger: '#b91c1c',
  dangerTint: '#fde9e9',
};
