export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { control: 14, card: 20, header: 24, pill: 999 } as const;

export const SIZES = {
  touchTarget: 48,
  input: 52,
  mainButton: 60,
  border: 1,
  selectedBorder: 2,
} as const;

export const DISABLED_OPACITY = 0.45;
