import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON_TEXTS } from '../../constants/strings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { SPACING } from '../../theme/metrics';
import { IconButton } from '../core/IconButton';
import { Typography } from '../core/Typography';

export function StackHeader({ title }: { title: string }): ReactNode {
  const navigation = useAppNavigation();
  const { sidePadding } = useLayoutMetrics();
  return (
    <View style={[styles.header, { paddingHorizontal: sidePadding }]}>
      <IconButton
        icon="back"
        label={COMMON_TEXTS.back}
        tone="neutral"
        onPress={navigation.goBack}
      />
      <Typography
        accessibilityRole="header"
        variant="heading"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
});
