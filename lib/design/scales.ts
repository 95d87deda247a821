export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = { field: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SIZE = {
  touchTarget: 48,
  button: 52,
  addButton: 64,
  /** On wider windows a single column is centered at this width. */
  maxContentWidth: 720,
  /** Below this window height (a phone in landscape) headers and bars use their compact form. */
  compactHeight: 500,
} as const;
