/** Submits a react-hook-form form, and shows server errors on its fields. */
import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { toApiError } from '../../api/apiError';
import { getErrorMessage } from '../../i18n';

export type FormSubmission = {
  submit: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  hasFieldErrors: boolean;
  /** The text of a failure that belongs to no field. */
  errorMessage: string | undefined;
};

/** Puts `fieldErrors` under their fields, and any other error on the form. */
function setServerErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const { code, fieldErrors } = toApiError(error);
  const message = getErrorMessage(error);
  const fieldNames = Object.keys(fieldErrors).filter(
    (name): name is FieldPath<Values> => name in form.getValues(),
  );
  if (fieldNames.length === 0) {
    form.setError('root', { message });
  }
  for (const name of fieldNames) {
    form.setError(
      name,
      { message: code === 'validation_failed' ? fieldErrors[name] : message },
      { shouldFocus: true },
    );
  }
}

/** Validates and then calls `save`, ignoring a second tap while it runs. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<void>,
): FormSubmission {
  const isRunning = useRef(false);
  const { errors, isDirty, isSubmitting } = form.formState;

  async function submitForm(): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await form.handleSubmit(values => save(values))();
    } catch (error) {
      setServerErrors(form, error);
    } finally {
      isRunning.current = false;
    }
  }

  return {
    submit: () => void submitForm(),
    isSubmitting,
    isDirty,
    hasFieldErrors: Object.keys(errors).some(name => name !== 'root'),
    errorMessage: errors.root?.message,
  };
}
