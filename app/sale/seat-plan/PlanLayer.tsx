import { Fragment, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { containsPoint } from '@/domain/seating/geometry';
import { createGlyphRun } from '@/domain/seating/glyph-run';
import {
  createSeatNumberRuns,
  getDetailLevel,
  groupSeats,
  listRowNumbers,
} from '@/domain/seating/plan-drawing';
import type { PreparedPlan } from '@/domain/seating/prepared-plan';
import { createCrossPath } from '@/domain/seating/seat-paths';
import { useTheme } from '@/hooks/use-theme';
import { applyOpacity } from '@/theme/colors';
import { GlyphText } from './GlyphText';
import { getFreeSeatStyle, getSeatStyles } from './plan-colors';
import { PlanAreas } from './PlanAreas';
import { PlanSurface, type SurfaceGeometry } from './PlanSurface';
import { SeatShapes } from './SeatShapes';

interface PlanLayerProps extends SurfaceGeometry {
  plan: PreparedPlan;
  states: string;
  /** By category index; null for a category that cannot be selected. */
  categoryColors: readonly (string | null)[];
}

/** Everything except the cart's seats. It does not depend on the cart, so a selection skips it. */
export function PlanLayer({
  plan,
  states,
  categoryColors,
  region,
  scale,
}: PlanLayerProps): ReactElement {
  const theme = useTheme();
  const styles = getSeatStyles(theme);
  const radius = plan.typicalSeatRadius;
  const detailLevel = getDetailLevel(plan, scale);
  const groups = groupSeats(plan, states, region, categoryColors);
  const getDotColor = (color: string): string | undefined =>
    detailLevel === 'dots' ? color : undefined;
  const rowNumbers = listRowNumbers(plan).filter((label) => containsPoint(region, label));

  return (
    <PlanSurface region={region} scale={scale}>
      <PlanAreas areas={plan.areas} region={region} />
      {(['sold', 'blocked', 'filteredOut', 'held'] as const).map((name) => (
        <SeatShapes
          key={name}
          seats={groups[name]}
          style={styles[name]}
          radius={radius}
          dotColor={getDotColor(name === 'held' ? styles.held.fill : theme.colors.border)}
        />
      ))}
      {[...groups.freeByColor].map(([color, seats]) => (
        <Fragment key={color}>
          <SeatShapes
            seats={seats}
            style={getFreeSeatStyle(color, detailLevel === 'numbers')}
            radius={radius}
            dotColor={getDotColor(applyOpacity(color, 0.7))}
          />
          {detailLevel === 'numbers' &&
            createSeatNumberRuns(plan, seats).map((run) => (
              <GlyphText key={run.fontSize} run={run} color={color} />
            ))}
        </Fragment>
      ))}
      {detailLevel !== 'dots' && (
        <>
          <Path
            d={createCrossPath(groups.blocked)}
            stroke={theme.colors.muted}
            strokeWidth={radius * 0.12}
            strokeLinecap="round"
          />
          <GlyphText run={createGlyphRun(rowNumbers, radius * 1.05)} color={theme.colors.muted} />
        </>
      )}
    </PlanSurface>
  );
}
