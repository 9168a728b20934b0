import { useSelector, type AnyFormApi } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, type Action } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { useLabels } from '../theme/labels';
import { useWidthClass } from '../theme/useWidthClass';
import { useCountChangedSheet } from './changedSheets';
import { submitForm } from './submitForm';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  /** Its onSubmit closes the sheet after a successful save. */
  form: AnyFormApi;
  submitLabel: string;
  submitDisabled?: boolean;
  /** The reason that the save failed. Pinned above the submit button. */
  error?: string;
  destructiveAction?: Action;
}

/** A Sheet with a submit button that asks before discarding changed values. */
export function FormSheet({
  form,
  submitLabel,
  submitDisabled,
  error,
  destructiveAction,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const labels = useLabels();
  const isCompact = useWidthClass() === 'compact';
  const isUnchanged = useSelector(form.store, (state) => state.isDefaultValue);
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useCountChangedSheet(!isUnchanged);

  function requestClose(): void {
    if (isSubmitting) return;
    Keyboard.dismiss();
    if (isUnchanged) onClose();
    else setIsConfirmingDiscard(true);
  }

  // A compact footer has one button, to leave room for fields above the keyboard.
  const footer = (
    <>
      {error ? (
        <View style={styles.error}>
          <Banner tone="negative" title={error} />
        </View>
      ) : null}
      {!isCompact && destructiveAction && (
        <Button
          variant="destructive"
          {...destructiveAction}
          style={styles.leadingButton}
        />
      )}
      {!isCompact && (
        <Button
          variant="secondary"
          label={labels.cancel}
          onPress={requestClose}
        />
      )}
      <Button
        label={submitLabel}
        disabled={submitDisabled}
        loading={isSubmitting}
        onPress={() => submitForm(form)}
        style={styles.submitButton}
      />
    </>
  );

  return (
    <Sheet {...sheetProps} footer={footer} onClose={requestClose}>
      {children}
      {isCompact && destructiveAction && (
        <Button variant="destructive" {...destructiveAction} />
      )}
      {isConfirmingDiscard && (
        <ConfirmDialog
          destructive
          title={labels.discardTitle}
          message={labels.discardMessage}
          confirmLabel={labels.discard}
          cancelLabel={labels.keepEditing}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  error: { width: '100%' },
  leadingButton: { marginRight: 'auto' },
  submitButton: { minWidth: 120 },
});
