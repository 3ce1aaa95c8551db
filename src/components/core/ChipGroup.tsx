import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Button } from './Button';
import type { ChoiceGroupProps } from './choices';

export function ChipGroup<Value extends string>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      style={styles.group}
    >
      {choices.map(choice => (
        <Button
          key={choice.value}
          label={choice.label}
          tone={choice.value === selectedValue ? 'tinted' : 'neutral'}

          isChecked={choice.value === selectedValue}
          isSmall
          onPress={() => onSelect(choice.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
