/** Helpers that the admin forms share. */
import { pickBy } from 'es-toolkit';
import type { TextInputProps } from 'react-native';

/** Omits unchanged fields, so that a save keeps another admin's edits to them. */
export function pickChangedValues<Values extends Record<string, unknown>>(
  values: Values,
  defaultValues: Values,
): Partial<Values> {
  return pickBy(values, (value, name) => value !== defaultValues[name]);
}

/** Makes the return key call `focusNextField` and keep the keyboard open. */
export function getNextKeyProps(focusNextField: () => void) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } satisfies TextInputProps;
}
