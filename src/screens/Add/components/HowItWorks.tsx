import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/core/Icon';
import { SectionHeading } from '../../../components/core/SectionHeading';
import { Typography } from '../../../components/core/Typography';
import { ADD_TEXTS } from '../../../constants/strings';
import { createStyleHook } from '../../../theme/colorScheme';
import { RADII, SPACING } from '../../../theme/metrics';

const STEPS: { icon: IconName; title: string; body: string }[] = [
  { icon: 'link', ...ADD_TEXTS.steps.link },
  { icon: 'film', ...ADD_TEXTS.steps.pick },
  { icon: 'download', ...ADD_TEXTS.steps.save },
];

export function HowItWorks(): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <SectionHeading title={ADD_TEXTS.howItWorks} />
      {STEPS.map(step => (
        <View key={step.icon} style={styles.step}>
          <View style={styles.iconTile}>
            <Icon name={step.icon} color="accentText" />
          </View>
          <View style={styles.texts}>
            <Typography variant="rowTitle">{step.title}</Typography>
            <Typography variant="caption" color="textSecondary">
              {step.body}
            </Typography>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  iconTile: {
    padding: SPACING.md,
    borderRadius: RADII.option,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1 },
}));
