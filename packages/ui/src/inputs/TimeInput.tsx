import { useState, type ReactNode } from 'react';

import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../layout/Stack';
import { useLabels } from '../theme/labels';
import {
  useDatePickerConfig,
  type DatePickerProps,
} from './DatePickerProvider';
import { PickerButton, type PickerInputProps } from './PickerButton';

export type TimeInputProps = PickerInputProps &
  Pick<DatePickerProps, 'value' | 'onChange'>;

/** An optional time of day. */
export function TimeInput({
  value,
  onChange,
  ...inputProps
}: TimeInputProps): ReactNode {
  const labels = useLabels();
  const { Picker } = useDatePickerConfig();
  const [isOpen, setIsOpen] = useState(false);

  function selectTime(time: string): void {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <Row align="flex-end">
      <Column flex={1}>
        <PickerButton
          {...inputProps}
          icon="clock-outline"
          valueText={value}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && (
          <Picker
            mode="time"
            label={inputProps.label}
            value={value}
            onChange={selectTime}
            onDismiss={() => setIsOpen(false)}
          />
        )}
      </Column>
      {value !== '' && (
        <IconButton
          icon="close-circle-outline"
          label={labels.clear}
          tone="secondary"
          disabled={inputProps.disabled}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}
