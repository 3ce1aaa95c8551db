import type { IconName } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  note?: string;
  icon?: IconName;
}

export interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}
