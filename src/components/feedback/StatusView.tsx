import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { createStyleHook } from '../../theme/colorScheme';
import { RADII, SPACING } from '../../theme/metrics';
import { Button } from '../core/Button';
import { Card } from '../core/Card';
import { Icon, type IconName } from '../core/Icon';
import { Typography } from '../core/Typography';

interface StatusViewProps {
  icon: IconName;
  title: string;
  body: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

function CardStack({ icon }: { icon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      <Card style={styles.backCard} />
      <Card style={styles.middleCard} />
      <Card style={styles.frontCard}>
        <View style={styles.iconTile}>
          <Icon name={icon} color="accentText" size={22} />
        </View>
        <View style={styles.lines}>
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </View>
      </Card>
    </View>
  );
}

/** Fills a screen that has no content, and offers the next step. */
export function StatusView({
  icon,
  title,
  body,
  action,
}: StatusViewProps): ReactNode {
  const styles = useStyles();
  const { isLandscape } = useLayoutMetrics();
  return (
    <View style={styles.container}>
      {!isLandscape && <CardStack icon={icon} />}
      <Typography accessibilityRole="header" variant="heading" isCentered>
        {title}
      </Typography>
      <Typography color="textSecondary" isCentered style={styles.body}>
        {body}
      </Typography>
      {action && <Button {...action} />}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  body: { maxWidth: 290, marginBottom: SPACING.md },
  stack: { alignItems: 'center', marginBottom: SPACING.xl },
  backCard: { width: 128, height: 48, marginBottom: -32, opacity: 0.45 },
  middleCard: { width: 164, height: 48, marginBottom: -30, opacity: 0.7 },
  frontCard: {
    width: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  iconTile: {
    width: 64,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.accentSurface,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: {
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  shortLine: { width: '60%' },
}));
