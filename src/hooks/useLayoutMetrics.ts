import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_COLUMN_WIDTH,
  SCREEN_MARGIN,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../theme/metrics';

const COMPACT_COLUMN_WIDTH = 310;
const SHORT_WINDOW_HEIGHT = 600;

export interface LayoutMetrics {
  /** The horizontal padding that centres the content column within the safe area. */
  sidePadding: number;
  columnWidth: number;
  /** The distance from the bottom of the window to the tab bar or a pinned button. */
  bottomOffset: number;
  /** The bottom padding with which content clears the tab bar. */
  tabBarClearance: number;
  /** True on a narrow phone or with large text, where rows must stack. */
  isCompact: boolean;
  /** True on a small phone and in landscape. */
  isShort: boolean;
  /** True on a phone in landscape, and false on a tablet. */
  isLandscape: boolean;
}

export function useLayoutMetrics(): LayoutMetrics {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sidePadding = Math.max(
    Math.max(insets.left, insets.right) + SCREEN_MARGIN,
    (width - MAX_COLUMN_WIDTH) / 2,
  );
  const columnWidth = width - 2 * sidePadding;
  const bottomOffset = Math.max(insets.bottom, SPACING.md);
  return {
    sidePadding,
    columnWidth,
    bottomOffset,
    tabBarClearance: bottomOffset + TAB_BAR_HEIGHT + SPACING.md,
    isCompact: columnWidth / fontScale < COMPACT_COLUMN_WIDTH,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isLandscape: height < SHORT_WINDOW_HEIGHT && width > height,
  };
}
