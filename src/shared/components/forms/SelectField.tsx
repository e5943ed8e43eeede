/** A react-hook-form field whose value is chosen in an option sheet. */
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type { SelectOption } from '../lists/OptionRow';
import { OptionSheet } from '../sheets/OptionSheet';
import { useSheet } from '../sheets/useSheet';
import type { FieldLabelProps } from './FieldFrame';
import { PickerField } from './PickerField';

type Props<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> = FieldLabelProps & {
  control: Control<Values, unknown, Output>;
  name: Name;
  options: readonly SelectOption<FieldPathValue<Values, Name>>[];
  placeholder?: string;
  isDisabled?: boolean;
};

export function SelectField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({ control, name, options, ...fieldProps }: Props<Values, Name, Output>) {
  const sheet = useSheet();
  const { field, fieldState } = useController({ control, name });
  const selectedOption = options.find(option => option.value === field.value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label}
        icon={selectedOption?.icon}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={fieldProps.label}
        options={options}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
