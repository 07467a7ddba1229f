import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import type { GlyphRun } from '@/domain/seating/glyph-run';
import { fontFamilies } from '@/theme/typography';

export function GlyphText({ run, color }: { run: GlyphRun; color: string }): ReactElement | null {
  if (run.text === '') return null;
  return (
    <SvgText
      x={run.x}
      y={run.y}
      fill={color}
      fontSize={run.fontSize}
      fontFamily={fontFamilies.semibold}
      fontVariantLigatures="none"
    >
      {run.text}
    </SvgText>
  );
}
