export type ColorScheme = 'light' | 'dark';

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

export interface ToneColors {
  /** The tone itself, for icons, bars and fills. */
  solid: string;
  /** A translucent fill: `solid` at about 12 % opacity. */
  tint: string;
  /** A shade of `solid` with a contrast of at least 4.5:1 on `tint` over any surface. */
  text: string;
}

export interface Colors {
  primary: string;
  /** Text on the `solid` color of any tone. */
  onPrimary: string;
  background: string;
  card: string;
  /** The opaque fill of a selected card or row. */
  selectedCard: string;
  text: string;
  muted: string;
  border: string;
  success: string;
  warning: string;
  error: string;
  backdrop: string;
  pressedOverlay: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
}

/** Adds an alpha channel to the six-digit `hexColor`. `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

function createTone(solid: string, text: string): ToneColors {
  return { solid, text, tint: applyOpacity(solid, 0.12) };
}

const lightColors: Colors = {
  primary: '#2563eb',
  onPrimary: '#ffffff',
  background: '#f5f7fb',
  card: '#ffffff',
  selectedCard: '#eff4fe',
  text: '#111827',
  muted: '#5b6b82',
  border: '#dbe3ee',
  success: '#15803d',
  warning: '#b45309',
  error: '#dc2626',
  backdrop: '#0b122080',
  pressedOverlay: '#1118271a',
};

const darkColors: Colors = {
  primary: '#60a5fa',
  onPrimary: '#0b1220',
  background: '#18202c',
  card: '#222b38',
  selectedCard: '#27354a',
  text: '#e5e7eb',
  muted: '#a8b4c7',
  border: '#334155',
  success: '#4ade80',
  warning: '#fbbf24',
  error: '#f87171',
  backdrop: '#000000a6',
  pressedOverlay: '#e5e7eb1f',
};

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    tones: {
      primary: createTone(lightColors.primary, '#1d56dc'),
      success: createTone(lightColors.success, '#137135'),
      // The tint of the dark amber would turn grey on the blue background.
      warning: {
        ...createTone(lightColors.warning, '#9f4908'),
        tint: applyOpacity('#f59e0b', 0.16),
      },
      error: createTone(lightColors.error, '#bd1c1c'),
      neutral: createTone(lightColors.muted, '#4f5e74'),
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    tones: {
      primary: createTone(darkColors.primary, '#7db6fb'),
      success: createTone(darkColors.success, darkColors.success),
      warning: createTone(darkColors.warning, darkColors.warning),
      error: createTone(darkColors.error, '#fb9494'),
      neutral: createTone(darkColors.muted, darkColors.muted),
    },
  },
};

/** The fill of the app icon and the balance card. It carries `ON_BRAND_COLOR` in both schemes. */
export const BRAND_GRADIENT = ['#2563eb', '#1e40af'] as const;
export const ON_BRAND_COLOR = '#ffffff';

const CATEGORY_COLORS = [
  '#2563eb',
  '#0d9488',
  '#d97706',
  '#7c3aed',
  '#db2777',
  '#0891b2',
  '#65a30d',
  '#64748b',
] as const;

/** The marker color of the price category at `index`. Not for text. */
export function getCategoryColor(index: number): string {
  return CATEGORY_COLORS[index % CATEGORY_COLORS.length] ?? CATEGORY_COLORS[0];
}
