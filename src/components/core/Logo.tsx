import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { LOGO_COLORS } from '../../theme/colors';

export function Logo({ size }: { size: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0.8" y1="1" x2="0.2" y2="0">
          <Stop offset="0" stopColor={LOGO_COLORS.light} />
          <Stop offset="0.55" stopColor={LOGO_COLORS.middle} />
          <Stop offset="1" stopColor={LOGO_COLORS.dark} />
        </LinearGradient>
      </Defs>
      <Path
        d="M48 5c10 12 33 30 33 54a33 33 0 0 1-66 0C15 35 38 17 48 5Z"
        fill={`url(#${gradientId})`}
      />
      <Path
        d="M41 47.5v23a2.5 2.5 0 0 0 3.8 2.1l18.5-11.5a2.5 2.5 0 0 0 0-4.2L44.8 45.4a2.5 2.5 0 0 0-3.8 2.1Z"
        fill={LOGO_COLORS.triangle}
      />
      <Path
        d="M25 56c1-8 5-15 10-21"
        fill="none"
        stroke={LOGO_COLORS.highlight}
        strokeWidth={3.5}
        strokeLinecap="round"
        opacity={0.75}
      />
    </Svg>
  );
}
