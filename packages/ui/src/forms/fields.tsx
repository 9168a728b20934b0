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

export function NumberField(props: FieldProps<NumberInputProps>): ReactNode {
  // A field that appears after its form has opened has no default value.
  const binding = useFieldBinding<string | undefined, TextInputInstance>(props);
  return <NumberInput {...props} {...binding} value={binding.value ?? ''} />;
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
