import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { createStyleHook } from '../../theme/colorScheme';
import { DURATIONS_MS, RADII, SPACING } from '../../theme/metrics';
import { Button } from '../core/Button';
import { Icon, type IconName } from '../core/Icon';
import { Typography } from '../core/Typography';

const MAX_INLINE_LABEL_LENGTH = 8;

interface NoticeProps {
  message: string;
  hint: string;
  /** A notice with its own icon is information; one without is an error. */
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Notice({
  message,
  hint,
  icon,
  action,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayoutMetrics();

  const button = action && <Button {...action} tone="surface" isSmall />;
  const isButtonInline =
    !isCompact && (action?.label.length ?? 0) <= MAX_INLINE_LABEL_LENGTH;
  return (
    <Animated.View
      entering={FadeIn.duration(DURATIONS_MS.fast)}
      style={[styles.notice, !icon && styles.errorNotice]}
    >
      <Icon name={icon ?? 'alert'} color={icon ? 'accentText' : 'error'} />
      <View style={styles.texts}>
        <Typography variant="rowTitle">{message}</Typography>
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
        {!isButtonInline && button}
      </View>
      {isButtonInline && button}
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
  },
  errorNotice: { backgroundColor: colors.errorSurface },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
}));
