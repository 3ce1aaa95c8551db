import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../../theme/colorScheme';
import { RADII } from '../../theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = createStyleHook(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
}));
