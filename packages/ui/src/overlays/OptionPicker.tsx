import type { ReactNode } from 'react';

import { Button } from '../controls/Button';
import { CheckboxRow } from '../lists/CheckboxRow';
import { ListRow } from '../lists/ListRow';
import { Icon } from '../primitives/Icon';
import { useLabels } from '../theme/labels';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

interface OptionPickerProps<
  Value extends string,
> extends OptionSheetProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Selecting an option calls onClose, then onChange, which may open another sheet. */
export function OptionPicker<Value extends string>({
  value,
  onChange,
  ...sheetProps
}: OptionPickerProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <OptionSheet
      {...sheetProps}
      renderOption={(option) => (
        <ListRow
          aria-label={`${option.label} ${option.description ?? ''}`.trim()}
          title={option.label}
          subtitle={option.description}
          disabled={option.disabled}
          selected={option.value === value}
          trailing={
            option.value === value && <Icon name="check" tone="accent" />
          }
          onPress={() => selectValue(option.value)}
        />
      )}
    />
  );
}

interface MultiOptionPickerProps<
  Value extends string,
> extends OptionSheetProps<Value> {
  value: readonly Value[];
  /** Called on every toggle, so closing the sheet discards nothing. */
  onChange: (value: Value[]) => void;
}

export function MultiOptionPicker<Value extends string>({
  value,
  onChange,
  ...sheetProps
}: MultiOptionPickerProps<Value>): ReactNode {
  const labels = useLabels();

  function setChecked(optionValue: Value, isChecked: boolean): void {
    const otherValues = value.filter((item) => item !== optionValue);
    onChange(isChecked ? [...otherValues, optionValue] : otherValues);
  }

  return (
    <OptionSheet
      footer={<Button label={labels.done} onPress={sheetProps.onClose} />}
      {...sheetProps}
      renderOption={(option) => (
        <CheckboxRow
          label={option.label}
          subtitle={option.description}
          disabled={option.disabled}
          value={value.includes(option.value)}
          onChange={(isChecked) => setChecked(option.value, isChecked)}
        />
      )}
    />
  );
}
