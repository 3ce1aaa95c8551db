import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Icon, type IconName } from '../components/core/Icon';
import { Touchable } from '../components/core/Touchable';
import { Typography } from '../components/core/Typography';
import type { TabParams } from '../constants/routes';
import { TAB_TEXTS } from '../constants/strings';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';
import { useQueueJobs } from '../state/jobsState';
import { createStyleHook } from '../theme/colorScheme';
import {
  DURATIONS_MS,
  RADII,
  TAB_BAR_HEIGHT,
  TAB_BAR_MAX_WIDTH,
} from '../theme/metrics';

const TABS: { name: keyof TabParams; icon: IconName }[] = [
  { name: 'Add', icon: 'add' },
  { name: 'Queue', icon: 'download' },
  { name: 'History', icon: 'history' },
  { name: 'Settings', icon: 'settings' },
];
const BAR_PADDING = 5;
const BAR_BORDER_WIDTH = 1;
const MAX_BADGE_COUNT = 99;
// The tab role maps to no accessibility trait on iOS.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function PillTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { columnWidth, bottomOffset } = useLayoutMetrics();
  const jobCount = useQueueJobs().length;
  const barWidth = Math.min(columnWidth, TAB_BAR_MAX_WIDTH);
  const tabWidth =
    (barWidth - 2 * (BAR_PADDING + BAR_BORDER_WIDTH)) / TABS.length;
  const pillOffset = state.index * tabWidth;
  const pillStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(pillOffset, { duration: DURATIONS_MS.normal }) },
    ],
  }));

  return (
    <View
      accessibilityRole="tablist"
      style={[styles.bar, { width: barWidth, bottom: bottomOffset }]}
    >
      <Animated.View style={[styles.pill, { width: tabWidth }, pillStyle]} />
      {TABS.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textSecondary';
        const hasBadge = name === 'Queue' && jobCount > 0;
        return (
          <Touchable
            key={name}
            accessibilityRole={TAB_ROLE}
            accessibilityLabel={
              hasBadge ? TAB_TEXTS.formatQueueLabel(jobCount) : TAB_TEXTS[name]
            }
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} size={22} />
            <Typography
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {TAB_TEXTS[name]}
            </Typography>
            {hasBadge && (
              <View style={styles.badge}>
                <Typography
                  variant="badge"
                  color="onAccent"
                  isCentered
                  allowFontScaling={false}
                >
                  {jobCount > MAX_BADGE_COUNT
                    ? `${MAX_BADGE_COUNT}+`
                    : jobCount}
                </Typography>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: BAR_PADDING,
    borderWidth: BAR_BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  pill: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    marginLeft: 8,
    minWidth: 16,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
