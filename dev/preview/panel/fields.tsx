import type { PropsWithChildren, ReactElement } from 'react';
import { type StoreApi, useStore } from 'zustand';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface FieldProps<State, Key extends keyof State> {
  label: string;
  store: StoreApi<State>;
  field: Key;
}

export function Checkbox<State>(props: FieldProps<State, keyof State>): ReactElement {
  const { label, store, field } = props;
  const isChecked = useStore(store, (state) => Boolean(state[field]));
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => store.setState((state) => ({ ...state, [field]: !isChecked }))}
      />
    </label>
  );
}

interface SelectProps<State, Key extends keyof State> extends FieldProps<State, Key> {
  options: [value: State[Key], label: string][];
}

export function Select<State, Key extends keyof State>(
  props: SelectProps<State, Key>,
): ReactElement {
  const { label, store, field, options } = props;
  const currentValue = useStore(store, (state) => state[field]);
  return (
    <label>
      {label}
      <select
        value={options.findIndex(([value]) => value === currentValue)}
        onChange={({ target }) =>
          store.setState((state) => ({ ...state, [field]: options[target.selectedIndex]?.[0] }))
        }
      >
        {options.map(([, optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
