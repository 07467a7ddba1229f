import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { applyOpacity, type Theme } from '@/theme/colors';
import { fontFamilies } from '@/theme/typography';

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: '400', letterSpacing: 0 },
});

/** Sets every Material color role, so that none of Paper's defaults can show. */
export function createPaperTheme({ scheme, colors, tones }: Theme): MD3Theme {
  const { primary, onPrimary, card, text, muted, border } = colors;
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts,
    colors: {
      primary,
      onPrimary,
      primaryContainer: tones.primary.tint,
      onPrimaryContainer: tones.primary.text,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: tones.primary.tint,
      onSecondaryContainer: tones.primary.text,
      tertiary: colors.success,
      onTertiary: onPrimary,
      tertiaryContainer: tones.success.tint,
      onTertiaryContainer: tones.success.text,
      error: colors.error,
      onError: onPrimary,
      errorContainer: tones.error.tint,
      onErrorContainer: tones.error.text,
      background: colors.background,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: colors.background,
      onSurfaceVariant: muted,
      surfaceDisabled: applyOpacity(text, 0.12),
      onSurfaceDisabled: applyOpacity(text, 0.38),
      outline: muted,
      outlineVariant: border,
      inverseSurface: text,
      inverseOnSurface: card,
      inversePrimary: onPrimary,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
