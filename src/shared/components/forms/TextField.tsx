/** A labelled text input that is bound to a react-hook-form field. */
import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { CARD_PADDING, SPACE } from '../../theme';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { ThemedTextInput } from './ThemedTextInput';
import { useInputBoxStyles } from './useInputBoxStyles';

type Props<Values extends FieldValues, Output> = FieldLabelProps &
  Omit<
    TextInputProps,
    'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
  > & {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
    /** A control inside the field, after the text. */
    trailing?: ReactNode;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  hint,
  trailing,
  ...inputProps
}: Props<Values, Output>) {
  const boxStyles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      errorMessage={error?.message}
    >
      <View
        style={[
          boxStyles.box,
          styles.row,
          isFocused && boxStyles.focused,
          error && boxStyles.invalid,
          inputProps.readOnly && boxStyles.disabled,
        ]}
      >
        <ThemedTextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACE.md,
  },
  multiline: {
    minHeight: 108,
    maxHeight: 180,
    lineHeight: 21,
    verticalAlign: 'top',
  },
});
