import {
  createContext,
  use,
  useMemo,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { PickerButton, type PickerInputProps } from './PickerButton';

/** Every date is a YYYY-MM-DD string. */
interface DateValueProps {
  /** An empty string when no date is selected. */
  value: string;
  min?: string;
  max?: string;
  onChange: (value: string) => void;
}

export interface DatePickerProps extends DateValueProps {
  label: string;
  onDismiss: () => void;
}

interface DatePickerConfig {
  /** Mounted while open. It presents its own dialog or Sheet. */
  Picker: ComponentType<DatePickerProps>;
  formatDate: (date: string) => string;
}

const DatePickerContext = createContext<DatePickerConfig | null>(null);

export function DatePickerProvider({
  Picker,
  formatDate,
  children,
}: DatePickerConfig & { children: ReactNode }): ReactNode {
  const config = useMemo(() => ({ Picker, formatDate }), [Picker, formatDate]);
  return <DatePickerContext value={config}>{children}</DatePickerContext>;
}

export type DateInputProps = PickerInputProps & DateValueProps;

export function DateInput({
  value,
  min,
  max,
  onChange,
  ...inputProps
}: DateInputProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const config = use(DatePickerContext);
  if (!config)
    throw new Error('DateInput requires a DatePickerProvider ancestor.');
  const { Picker, formatDate } = config;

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
