import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../../theme/colorScheme';
import { RADII } from '../../../theme/metrics';

const BAR_HEIGHTS = [
  10, 18, 34, 22, 48, 70, 40, 58, 92, 64, 36, 78, 104, 72, 44, 84, 56, 96, 62,
  38, 66, 46, 24, 36, 16, 10,
];

/** A decoration for clips without a picture. It does not depict the clip's audio. */
export function Waveform(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.waveform}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.bar, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    opacity: 0.7,
  },
  bar: { width: 5, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
