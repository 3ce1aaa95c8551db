import type { ScrollViewProps } from 'react-native';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { SPACING } from '../../theme/metrics';

/** What covers or follows the end of a scroll view. */
export type BottomEdge = 'tabBar' | 'window' | 'actionBar';

/** Returns the props that lay a scroll view's content out as the centred column. */
export function useColumnScrollProps(bottomEdge: BottomEdge): ScrollViewProps {
  const { sidePadding, bottomOffset, tabBarClearance } = useLayoutMetrics();
  const clearances = {
    tabBar: tabBarClearance,
    window: bottomOffset,
    actionBar: SPACING.sm,
  };
  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: sidePadding,
      paddingBottom: clearances[bottomEdge] + SPACING.sm,
    },
  };
}
