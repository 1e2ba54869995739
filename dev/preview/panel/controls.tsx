import { useState } from 'react';

interface ActionButtonProps {
  label: string;
  detail?: string;
  onClick: () => unknown;
}

/** Displays a failure of `onClick` below the button. */
export function ActionButton({ label, detail, onClick }: ActionButtonProps) {
  const [error, setError] = useState<string>();

  function runAction(): void {
    setError(undefined);
    Promise.resolve(onClick()).catch((cause: Error) => setError(cause.message));
  }

  return (
    <>
      <button type="button" onClick={runAction}>
        {label}
        {detail !== undefined && <small>{detail}</small>}
      </button>
      {error !== undefined && <p role="alert">{error}</p>}
    </>
  );
}

export function Checkbox({
  label,
  isChecked,
  onChange,
}: {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

export function NumberInput({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number;
  onChange: (value: number) => void;
}) {
  return (
    <label>
      {label}
      <input
        type="number"
        min={0}
        defaultValue={value}
        onChange={({ target }) => onChange(Number(target.value))}
      />
    </label>
  );
}

interface SelectProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value | undefined;
  formatValue?: (value: Value) => string | undefined;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  label,
  values,
  value,
  formatValue = String,
  onChange,
}: SelectProps<Value>) {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {values.map((optionValue) => (
          <option key={optionValue} value={optionValue}>
            {formatValue(optionValue)}
          </option>
        ))}
      </select>
    </label>
  );
}
