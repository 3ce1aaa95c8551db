import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import type { IconName } from '../../../components/core/Icon';
import { ListRow } from '../../../components/core/ListRow';
import { createStyleHook } from '../../../theme/colorScheme';
import { DURATIONS_MS, RADII } from '../../../theme/metrics';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so its touch target is larger than the drawn track. */
export function SwitchRow({
  icon,
  label,
  isOn,
  onChange,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: DURATIONS_MS.fast,
        }),
      },
    ],
  }));
  return (
    <ListRow
      icon={icon}
      label={label}
      accessibilityRole="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.track, isOn && styles.onTrack]}>
        <Animated.View
          style={[styles.thumb, isOn && styles.onThumb, thumbStyle]}
        />
      </View>
    </ListRow>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  onTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  onThumb: { backgroundColor: colors.onMedia },
}));
