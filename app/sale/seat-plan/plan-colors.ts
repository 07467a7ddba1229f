import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import type { PreparedPlan } from '@/domain/seating/prepared-plan';
import { applyOpacity, getCategoryColor, type Theme } from '@/theme/colors';

extend([a11yPlugin]);

// Each colour costs up to five native views. Further categories repeat these colours.
const MAX_COLOR_COUNT = 16;
// Leaves 4.5:1 for a seat number on the seat's own tint.
const MIN_CONTRAST_ON_CARD = 5.5;
const LIGHTNESS_STEP = 0.02;

export interface SeatStyle {
  fill: string;
  stroke: string;
  isDashed?: boolean;
}

/** The shop's colours are chosen for fills on white; here they also carry text, in both schemes. */
function ensureContrast(hexColor: string, { scheme, colors }: Theme): string {
  let color = colord(hexColor);
  while (color.contrast(colors.card) < MIN_CONTRAST_ON_CARD) {
    color = scheme === 'dark' ? color.lighten(LIGHTNESS_STEP) : color.darken(LIGHTNESS_STEP);
  }
  return color.toHex();
}

/** By category index. */
export function getPlanCategoryColors({ categories }: PreparedPlan, theme: Theme): string[] {
  const colors = categories
    .slice(0, MAX_COLOR_COUNT)
    .map(({ color }, index) => ensureContrast(color ?? getCategoryColor(index), theme));
  return categories.map((_, index) => colors[index % MAX_COLOR_COUNT] ?? theme.colors.primary);
}

/** A seat that is too small for its number needs a stronger fill to stand out from a sold one. */
export function getFreeSeatStyle(color: string, hasNumber = true): SeatStyle {
  return { fill: applyOpacity(color, hasNumber ? 0.11 : 0.5), stroke: color };
}

export function getSeatStyles({
  colors,
}: Theme): Record<'inCart' | 'held' | 'sold' | 'blocked' | 'filteredOut', SeatStyle> {
  return {
    inCart: { fill: colors.primary, stroke: colors.primary },
    held: { fill: applyOpacity('#fbbf24', 0.5), stroke: colors.warning, isDashed: true },
    sold: { fill: colors.border, stroke: colors.border },
    blocked: { fill: colors.card, stroke: colors.border },
    filteredOut: { fill: colors.card, stroke: applyOpacity(colors.muted, 0.45) },
  };
}
