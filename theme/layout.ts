/** All values are in density-independent pixels. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const TABLET_MIN_WIDTH = 768;
export const WIDE_MIN_WIDTH = 1100;

export const maxWidths = { narrow: 440, regular: 720 } as const;

export const DISABLED_OPACITY = 0.45;

export const shadows = {
  floating: '0 8px 24px #0b12202e',
  bottomSheet: '0 -4px 16px #0b12201a',
} as const;
