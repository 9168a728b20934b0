import {
  createContext,
  use,
  useMemo,
  type ComponentType,
  type ReactNode,
} from 'react';

/** A date is a YYYY-MM-DD string, and a time an HH:mm string. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** An empty string when nothing is selected. */
  value: string;
  /** min and max apply to the date mode only. */
  min?: string;
  max?: string;
  onChange: (value: string) => void;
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

export function useDatePickerConfig(): DatePickerConfig {
  const config = use(DatePickerContext);
  if (!config)
    throw new Error(
      'useDatePickerConfig requires a DatePickerProvider ancestor.',
    );
  return config;
}
