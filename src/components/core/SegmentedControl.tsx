import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/colorScheme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import type { ChoiceGroupProps } from './choices';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const SEGMENT_INSET = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      style={styles.track}
    >
      {choices.map(choice => {
        const isSelected = choice.value === selectedValue;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Touchable
            key={choice.value}
            accessibilityRole="radio"
            accessibilityLabel={`${label}: ${choice.label}`}
            aria-checked={isSelected}
            onPress={() => onSelect(choice.value)}
            style={styles.touchArea}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              {choice.icon && (
                <Icon name={choice.icon} color={color} size={16} />
              )}
              <Typography variant="label" color={color}>
                {choice.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.surfaceRaised,
    borderRadius: RADII.option,
  },
  touchArea: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: SEGMENT_INSET,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADII.option - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));
