import { useWindowDimensions } from 'react-native';
import { spacing, TABLET_MIN_WIDTH, WIDE_MIN_WIDTH } from '@/theme/layout';

const NARROW_MAX_WIDTH = 360;

export interface Layout {
  isTablet: boolean;
  /** A small phone, or a regular one with enlarged text. */
  isNarrow: boolean;
  /** A tablet in landscape at about the normal text size: each of two panes has room for a row of controls. */
  isWide: boolean;
  /** As `isNarrow`, for what a tablet shows in one of two panes. */
  isNarrowPane: boolean;
  isPortrait: boolean;
  /** The padding between a screen's edge and its content. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  const isNarrow = width / fontScale < NARROW_MAX_WIDTH;
  const isWide = width / fontScale >= WIDE_MIN_WIDTH;
  return {
    isTablet,
    isNarrow,
    isWide,
    isNarrowPane: isTablet ? !isWide : isNarrow,
    isPortrait: height > width,
    gutter: isTablet ? spacing.lg + spacing.xs : spacing.lg,
  };
}
