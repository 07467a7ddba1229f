import { useWindowDimensions } from 'react-native';
import { useLayout } from './use-layout';

// Below this window width, the list beside a detail pane is as narrow as a small phone.
const WIDE_LIST_MIN_WIDTH = 1024;

/** Whether the rows of a `ListDetailScreen` have no room for an icon. */
export function useIsListNarrow(): boolean {
  const { isNarrow, isTablet } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  return isTablet ? width / fontScale < WIDE_LIST_MIN_WIDTH : isNarrow;
}
