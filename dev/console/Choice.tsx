import type { ReactElement } from 'react';

interface ChoiceProps {
  label: string;
  /** The panel action that receives the chosen option as its `value` field. */
  action: string;
  /** Labels by value. The first option is the normal state; the others show as faults. */
  options: Record<string, string>;
  value: string;
}

export function Choice({ label, action, options, value }: ChoiceProps): ReactElement {
  return (
    <form className="choice" data-action={action} aria-label={label}>
      <span className="choice-label">{label}</span>
      <span className="choice-options">
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <button
            key={optionValue}
            name="value"
            value={optionValue}
            aria-pressed={optionValue === value}
          >
            {optionLabel}
          </button>
        ))}
      </span>
    </form>
  );
}
