/** A form field that shows all of its options, each with a description. */
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';

import {
  FieldFrame,
  OptionRow,
  RowGroup,
  type SelectOption,
} from '../../../shared/components';

type Props<Values extends FieldValues, Name extends FieldPath<Values>> = {
  control: Control<Values>;
  name: Name;
  label: string;
  options: readonly SelectOption<FieldPathValue<Values, Name>>[];
};

export function RadioGroupField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({ control, name, label, options }: Props<Values, Name>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map(option => (
            <OptionRow
              key={option.label}
              option={option}
              isSelected={option.value === field.value}
              onPress={() => field.onChange(option.value)}
            />
          ))}
        </RowGroup>
      </View>
    </FieldFrame>
  );
}
