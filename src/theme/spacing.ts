export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radii = {
  sheet: 28,
  card: 20,
  input: 17,
  thumbnail: 16,
  inset: 13,
  round: 999,
} as const;

export const sizes = {
  screenMargin: 20,
  button: 56,
  input: 52,
  touchTarget: 48,
  /** The height of a screen header below the status bar. */
  header: 64,
  /** Bottom padding that lets a list scroll clear of a floating button. */
  floatingButtonClearance: 96,
} as const;
