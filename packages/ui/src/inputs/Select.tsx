import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MultiOptionPicker, OptionPicker } from '../overlays/OptionPicker';
import type { Option } from './options';
import { PickerButton, type PickerInputProps } from './PickerButton';

export interface SelectBaseProps<
  Value extends string,
> extends PickerInputProps {
  options: readonly Option<Value>[];
  /** Defaults to true for a long list of options. */
  searchable?: boolean;
}

interface SelectProps<Value extends string> extends SelectBaseProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  options,
  searchable,
  value,
  onChange,
  ...inputProps
}: SelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    options.find((option) => option.value === value)?.label ?? '';

  return (
    <View>
      <PickerButton
        {...inputProps}
        icon="chevron-down"
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={inputProps.label}
          options={options}
          searchable={searchable}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

interface MultiSelectProps<
  Value extends string,
> extends SelectBaseProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiSelect<Value extends string>({
  options,
  searchable,
  value,
  onChange,
  ...inputProps
}: MultiSelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options
    .filter((option) => value.includes(option.value))
    .map((option) => option.label)
    .join(', ');

  return (
    <View>
      <PickerButton
        {...inputProps}
        icon="chevron-down"
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MultiOptionPicker
          title={inputProps.label}
          options={options}
          searchable={searchable}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
