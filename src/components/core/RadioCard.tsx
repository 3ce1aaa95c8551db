import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../../theme/colorScheme';
import { RADII, SPACING } from '../../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface RadioCardProps {
  title: string;
  badge?: string;
  note?: string;
  accessibilityLabel: string;
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function RadioCard({
  title,
  badge,
  note,
  accessibilityLabel,
  isSelected,
  style,
  onPress,
}: RadioCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    >
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Typography variant="rowTitle">{title}</Typography>
          {badge && (
            <Typography variant="badge" color="accentText">
              {badge}
            </Typography>
          )}
        </View>
        {note && (
          <Typography variant="caption" color="textSecondary">
            {note}
          </Typography>
        )}
      </View>
      <Icon
        name={isSelected ? 'radioOn' : 'radioOff'}
        color={isSelected ? 'accentText' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.option,
  },
  selectedCard: {
    backgroundColor: colors.accentSurface,
    borderColor: colors.accentText,
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
}));
