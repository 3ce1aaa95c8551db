import type { ReactElement } from 'react';

interface ChoiceRowProps<Value> {
  label: string;
  /** Values by their label. */
  choices: Record<string, Value>;
  value: NoInfer<Value>;
  onChange(value: NoInfer<Value>): void;
}

export function ChoiceRow<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <div className="row" role="group" aria-label={label}>
      <span className="grow">{label}</span>
      <div className="choices">
        {Object.entries(choices).map(([choiceLabel, choiceValue]) => (
          <button
            key={choiceLabel}
            aria-pressed={choiceValue === value}
            onClick={() => onChange(choiceValue)}
          >
            {choiceLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
