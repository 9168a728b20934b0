import type { ReactNode } from 'react';

import { Button } from '../controls/Button';
import type { AsyncHandler } from '../controls/useAsyncHandler';
import { Banner } from '../feedback/Banner';
import { TextSlot } from '../primitives/TextSlot';
import { useLabels } from '../theme/labels';
import { Sheet } from './Sheet';

interface ConfirmDialogProps {
  title: string;
  message: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The reason that onConfirm failed. */
  error?: string;
  /** The dialog stays open until the caller unmounts it. */
  onConfirm: AsyncHandler;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const labels = useLabels();

  return (
    <Sheet
      testID="confirm-dialog"
      title={title}
      width={440}
      onClose={onCancel}
      footer={
        <>
          <Button
            variant="secondary"
            label={cancelLabel ?? labels.cancel}
            onPress={onCancel}
          />
          <Button
            variant={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </>
      }
    >
      <TextSlot tone="secondary">{message}</TextSlot>
      {error ? <Banner tone="negative" title={error} /> : null}
    </Sheet>
  );
}
