import type { ReactElement } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';
import { intersectsBounds } from '@/domain/seating/geometry';
import type { Bounds, PlanArea } from '@/domain/seating/seat-plan';
import { useTheme } from '@/hooks/use-theme';
import { fontFamilies } from '@/theme/typography';

// These bound the native views of a plan with hundreds of tables. Zooming in shows further labels.
const MAX_TINT_COUNT = 12;
const MAX_LABEL_COUNT = 24;
// The shop's colours are made for a white page, so they only tint the theme's fill.
const TINT_OPACITY = 0.14;

function joinPaths(areas: readonly PlanArea[]): string {
  return areas.map(({ path }) => path).join('');
}

/** The stage and the other decorations within `region`. */
export function PlanAreas({ areas, region }: { areas: PlanArea[]; region: Bounds }): ReactElement {
  const { colors, tones } = useTheme();
  const visibleAreas = areas.filter(({ bounds }) => intersectsBounds(bounds, region));
  const filledAreas = visibleAreas.filter(({ color }) => color !== null);
  const tints = [...new Set(visibleAreas.flatMap(({ color }) => color ?? []))].slice(
    0,
    MAX_TINT_COUNT,
  );
  const labels = visibleAreas
    .flatMap(({ label }) => label ?? [])
    .sort((first, second) => second.size - first.size)
    .slice(0, MAX_LABEL_COUNT);

  return (
    <>
      <Path d={joinPaths(filledAreas)} fill={colors.border} fillOpacity={0.8} />
      {tints.map((tint) => (
        <Path
          key={tint}
          d={joinPaths(filledAreas.filter(({ color }) => color === tint))}
          fill={tint}
          fillOpacity={TINT_OPACITY}
        />
      ))}
      <Path d={joinPaths(visibleAreas)} fill="none" stroke={colors.border} strokeWidth={1.5} />
      {labels.map(({ text, x, y, size, rotation }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y + size * 0.36}
          transform={`rotate(${rotation} ${x} ${y})`}
          textAnchor="middle"
          fill={tones.neutral.text}
          fontFamily={fontFamilies.semibold}
          fontSize={size}
          letterSpacing={size * 0.12}
        >
          {text}
        </SvgText>
      ))}
    </>
  );
}
