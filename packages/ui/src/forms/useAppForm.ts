import { createFormHook, revalidateLogic } from '@tanstack/react-form';

import {
  DateField,
  MultiSelectField,
  NumberField,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
  TimeField,
} from './fields';
import { fieldContext, formContext } from './formContexts';
import { SubmitButton } from './SubmitButton';

const formHook = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    DateField,
    MultiSelectField,
    NumberField,
    SegmentedField,
    SelectField,
    SwitchField,
    TextField,
    TimeField,
  },
  formComponents: { SubmitButton },
});

export const { withFieldGroup, withForm } = formHook;

/** Runs validators.onDynamic on the first submit, then on every change. */
export const useAppForm: typeof formHook.useAppForm = (options) =>
  formHook.useAppForm({ validationLogic: revalidateLogic(), ...options });
