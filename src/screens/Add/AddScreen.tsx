import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/core/Logo';
import { Typography } from '../../components/core/Typography';
import { Screen } from '../../components/layout/Screen';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { ADD_TEXTS, COMMON_TEXTS } from '../../constants/strings';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AmberGlow } from './components/AmberGlow';
import { LinkField } from './components/LinkField';
import { LinkStatus } from './components/LinkStatus';
import { RecentClips } from './components/RecentClips';
import { useAddScreen } from './useAddScreen';

export function AddScreen(): ReactNode {
  const model = useAddScreen();
  const { isShort, isLandscape } = useLayoutMetrics();
  return (
    <Screen>
      <AmberGlow />
      <ScrollColumn>
        <View style={styles.brand}>
          <Logo size={32} />
          <Typography variant="heading" maxFontSizeMultiplier={1.5}>
            {COMMON_TEXTS.appName}
          </Typography>
        </View>
        <View style={isShort ? styles.shortIntro : styles.intro}>
          {!isLandscape && (
            <Typography
              accessibilityRole="header"
              variant={isShort ? 'title' : 'hero'}
              maxFontSizeMultiplier={1.2}
            >
              {ADD_TEXTS.hero}
            </Typography>
          )}
          <Typography color="textSecondary">{ADD_TEXTS.subtitle}</Typography>
        </View>
        <LinkField model={model} />
        <LinkStatus model={model} />
        <RecentClips />
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.sm,
  },
  intro: { gap: SPACING.sm, marginTop: 48, marginBottom: 28 },
  shortIntro: {
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
  },
});
