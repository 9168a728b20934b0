import type { ReactNode } from 'react';

import { Column, Row } from '../layout/Stack';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TextSlot } from '../primitives/TextSlot';

export interface InputFrameProps {
  label: string;
  /** Keeps label as the accessible name only, as in a table cell. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Marks the input as invalid without the message, for a row that renders its own InputError. */
  hideError?: boolean;
}

export function InputFrame({
  label,
  hideLabel = false,
  hint,
  error,
  hideError = false,
  children,
}: InputFrameProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="smallMedium" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {!hideError && <InputError message={error} />}
      {!error && (
        <TextSlot variant="small" tone="secondary">
          {hint}
        </TextSlot>
      )}
    </Column>
  );
}

export function InputError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  if (!message) return null;

  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" size={18} tone="negative" />
      <Text variant="small" tone="negative" role="alert" aria-live="polite">
        {message}
      </Text>
    </Row>
  );
}
