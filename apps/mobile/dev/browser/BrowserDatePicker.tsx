import { Button, type DatePickerProps, Sheet, useTheme } from '@forecount/ui';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

export function BrowserDatePicker({
  mode,
  label,
  value,
  min,
  max,
  onChange,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function submitValue(): void {
    if (inputRef.current?.reportValidity()) {
      onChange(inputRef.current.value);
    }
  }

  return (
    <Sheet title={label} onClose={onDismiss}>
      <input
        ref={inputRef}
        type={mode}
        required
        aria-label={label}
        data-testid={`${mode}-picker`}
        defaultValue={value}
        min={min}
        max={max}
        style={{
          background: theme.colors.card,
          border: `1px solid ${theme.colors.inputBorder}`,
          borderRadius: theme.radius.control,
          color: theme.colors.text,
          colorScheme: theme.colorScheme,
          fontFamily: theme.fonts.regular,
          fontSize: theme.typography.body.fontSize,
          padding: theme.spacing.lg,
        }}
      />
      <Button label={t('actions.done')} onPress={submitValue} />
    </Sheet>
  );
}
