import type { AnyFormApi } from '@tanstack/react-form';

/** Submits form unless a submission is in progress, which handleSubmit does not check. */
export async function submitForm(form: AnyFormApi): Promise<void> {
  if (!form.store.state.isSubmitting) await form.handleSubmit();
}
