import Color from 'color';
import { themes } from './colors';

const MIN_CONTRAST = 4.5;

function calculateContrast(textColor: string, surfaceColor: string, tint = '#00000000'): number {
  const overlay = Color(tint);
  return Color(textColor).contrast(Color(surfaceColor).mix(overlay.alpha(1), overlay.alpha()));
}

describe.each(Object.values(themes))('$scheme theme', ({ colors, tones }) => {
  describe.each(['background', 'card', 'selectedCard'] as const)('on %s', (surface) => {
    it.each(Object.entries(tones))('has readable %s text on its tint', (_name, { text, tint }) => {
      expect(calculateContrast(text, colors[surface], tint)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    it.each(Object.entries(tones))('has readable captions on the %s tint', (_name, { tint }) => {
      expect(calculateContrast(tones.neutral.text, colors[surface], tint)).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    });
  });

  it.each(['background', 'card', 'selectedCard'] as const)(
    'has readable muted text on %s',
    (surface) => {
      expect(calculateContrast(colors.muted, colors[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  it.each(Object.entries(tones))('has readable text on the solid %s color', (_name, { solid }) => {
    expect(calculateContrast(colors.onPrimary, solid)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
