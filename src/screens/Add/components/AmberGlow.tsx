import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../../theme/colorScheme';

const GLOW_SIZE = 420;

export function AmberGlow(): ReactNode {
  const { accent } = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height={GLOW_SIZE}>
        <Defs>
          <RadialGradient id={gradientId} cx="85%" cy="0%" r="85%">
            <Stop offset="0" stopColor={accent} stopOpacity={0.22} />
            <Stop offset="0.5" stopColor={accent} stopOpacity={0.07} />
            <Stop offset="1" stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
