export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { tag: 6, control: 12, sheet: 20, pill: 999 };

export const sizes = {
  touchTarget: 48,
  minimumTouchTarget: 44,
  button: 52,
  dialogWidth: 480,
  contentWidth: 720,
  tabletWidth: 768,
};

export const shadows = {
  raised: { boxShadow: '0 1px 3px rgba(34, 39, 46, 0.2)' },
  floating: { boxShadow: '0 4px 12px rgba(34, 39, 46, 0.25)' },
  footer: { boxShadow: '0 -3px 10px rgba(34, 39, 46, 0.07)' },
};
