import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Action } from '../controls/Button';
import type { AsyncHandler } from '../controls/useAsyncHandler';
import { IconTile } from '../display/IconTile';
import { Column } from '../layout/Stack';
import type { IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TextSlot } from '../primitives/TextSlot';
import type { Tone } from '../theme/colors';
import { useLabels } from '../theme/labels';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  /** Adds a button with the built-in retry label. */
  onRetry?: AsyncHandler;
  /** Further controls, between action and secondaryAction. */
  children?: ReactNode;
}

/** The empty, no-match, error, offline and no-permission states. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  secondaryAction,
  onRetry,
  children,
}: StateMessageProps): ReactNode {
  const labels = useLabels();

  return (
    <Column
      align="center"
      justify="center"
      gap="lg"
      padding="xl"
      style={styles.container}
    >
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="sm" aria-live="polite" style={styles.texts}>
        <Text variant="heading" align="center" heading>
          {title}
        </Text>
        <TextSlot tone="secondary" align="center">
          {message}
        </TextSlot>
      </Column>
      {action && <Button {...action} />}
      {onRetry && (
        <Button
          variant="tinted"
          icon="refresh"
          label={labels.retry}
          onPress={onRetry}
        />
      )}
      {children}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  texts: { maxWidth: 400, width: '100%' },
});
