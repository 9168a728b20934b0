import type { ReactNode } from 'react';
import type { TextInputInstance, ViewInstance } from 'react-native';

import { DateInput, type DateInputProps } from '../inputs/DateInput';
import { NumberInput, type NumberInputProps } from '../inputs/NumberInput';
import {
  SegmentedControl,
  type SegmentedControlProps,
} from '../inputs/SegmentedControl';
import { MultiSelect, Select, type SelectBaseProps } from '../inputs/Select';
import { TextInput, type TextInputProps } from '../inputs/TextInput';
import { TimeInput, type TimeInputProps } from '../inputs/TimeInput';
import { SwitchRow, type SwitchRowProps } from '../lists/SwitchRow';
import { useFieldBinding } from './useFieldBinding';

type FieldProps<InputProps> = Omit<InputProps, 'onChange' | 'value'>;

export function TextField(props: FieldProps<TextInputProps>): ReactNode {
  const binding = useFieldBinding<string, TextInputInstance>(props);
  return <TextInput {...props} {...binding} />;
}

interface NumberFieldProps extends FieldProps<NumberInputProps> {
  /** Returns the displayValue for the typed text, or undefined to show it as typed. */
  formatValue?: (text: string) => string | undefined;
}

export function NumberField({
  formatValue,
  ...props
}: NumberFieldProps): ReactNode {
  const binding = useFieldBinding<string, TextInputInstance>(props);
  return (
    <NumberInput
      displayValue={formatValue?.(binding.value)}
      {...props}
      {...binding}
    />
  );
}

export function SelectField(props: SelectBaseProps<string>): ReactNode {
  const binding = useFieldBinding<string | null, ViewInstance>(props);
  return <Select {...props} {...binding} />;
}

export function MultiSelectField(props: SelectBaseProps<string>): ReactNode {
  const binding = useFieldBinding<string[], ViewInstance>(props);
  return <MultiSelect {...props} {...binding} />;
}

export function SegmentedField(
  props: FieldProps<SegmentedControlProps<string>>,
): ReactNode {
  const binding = useFieldBinding<string, ViewInstance>(props);
  return <SegmentedControl {...props} {...binding} />;
}

export function DateField(props: FieldProps<DateInputProps>): ReactNode {
  const binding = useFieldBinding<string, ViewInstance>(props);
  return <DateInput {...props} {...binding} />;
}

export function TimeField(props: FieldProps<TimeInputProps>): ReactNode {
  const binding = useFieldBinding<string, ViewInstance>(props);
  return <TimeInput {...props} {...binding} />;
}

export function SwitchField(props: FieldProps<SwitchRowProps>): ReactNode {
  const { value, onChange } = useFieldBinding<boolean, ViewInstance>({});
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}
