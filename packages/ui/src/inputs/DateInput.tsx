import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  useDatePickerConfig,
  type DatePickerProps,
} from './DatePickerProvider';
import { PickerButton, type PickerInputProps } from './PickerButton';

export type DateInputProps = PickerInputProps &
  Pick<DatePickerProps, 'value' | 'min' | 'max' | 'onChange'>;

export function DateInput({
  value,
  min,
  max,
  onChange,
  ...inputProps
}: DateInputProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { Picker, formatDate } = useDatePickerConfig();

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <View>
      <PickerButton
        {...inputProps}
        icon="calendar-blank-outline"
        valueText={value === '' ? '' : formatDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Picker
          mode="date"
          label={inputProps.label}
          value={value}
          min={min}
          max={max}
          onChange={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
