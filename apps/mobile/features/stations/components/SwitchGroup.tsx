import {
  Column,
  DividedRows,
  SectionHeader,
  SwitchRow,
  type Option,
} from '@forecount/ui';
import type { ReactNode } from 'react';

interface SwitchGroupProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value: readonly Value[];
  /** Receives the enabled values in the order of options. */
  onChange: (value: Value[]) => void;
}

export function SwitchGroup<Value extends string>({
  title,
  options,
  value,
  onChange,
}: SwitchGroupProps<Value>): ReactNode {
  function setEnabled(changedValue: Value, isEnabled: boolean): void {
    onChange(
      options
        .map((option) => option.value)
        .filter((optionValue) =>
          optionValue === changedValue
            ? isEnabled
            : value.includes(optionValue),
        ),
    );
  }

  return (
    <Column gap="xs">
      <SectionHeader title={title} />
      <DividedRows>
        {options.map((option) => (
          <SwitchRow
            key={option.value}
            label={option.label}
            hint={option.description}
            value={value.includes(option.value)}
            onChange={(isEnabled) => setEnabled(option.value, isEnabled)}
          />
        ))}
      </DividedRows>
    </Column>
  );
}
