import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceGroupProps } from '../../../components/core/choices';
import { RadioCard } from '../../../components/core/RadioCard';
import { Typography } from '../../../components/core/Typography';
import { Sheet } from '../../../components/feedback/Sheet';
import { SPACING } from '../../../theme/metrics';

interface ChoiceSheetProps<Value> extends ChoiceGroupProps<Value> {
  hint: string;
  onClose(): void;
}

export function ChoiceSheet<Value extends string | number>({
  label,
  hint,
  choices,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet title={label} onClose={onClose}>
      {closeSheet => (
        <>
          <Typography color="textSecondary">{hint}</Typography>
          <View
            accessibilityRole="radiogroup"
            accessibilityLabel={label}
            style={styles.grid}
          >
            {choices.map(choice => (
              <RadioCard
                key={choice.value}
                title={choice.label}
                note={choice.note}
                accessibilityLabel={choice.label}
                isSelected={choice.value === selectedValue}
                onPress={() => {
                  onSelect(choice.value);
                  closeSheet();
                }}
                style={choices.length > 2 ? styles.halfCard : styles.fullCard}
              />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  halfCard: { flexGrow: 1, flexBasis: '40%' },
  fullCard: { width: '100%' },
});
