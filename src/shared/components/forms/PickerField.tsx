/** A labelled field that shows a value and opens a picker when pressed. */
import { Keyboard, StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { CARD_GAP, CARD_PADDING, SPACE } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Icon, type IconName } from '../primitives/Icon';
import { PressableArea } from '../primitives/PressableArea';
import { ThemedText } from '../primitives/ThemedText';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useInputBoxStyles } from './useInputBoxStyles';

type Props = FieldLabelProps & {
  valueText: string | null | undefined;
  onPress: () => void;
  description?: string;
  placeholder?: string;
  icon?: IconName;
  errorMessage?: string;
  isDisabled?: boolean;
  /** Adds a clear button while the field has a value. */
  onClear?: () => void;
};

export function PickerField({
  valueText,
  onPress,
  description,
  placeholder,
  icon,
  isDisabled = false,
  onClear,
  ...frameProps
}: Props) {
  const boxStyles = useInputBoxStyles();
  const { label, errorMessage } = frameProps;
  const isClearable = onClear !== undefined && Boolean(valueText);
  return (
    <FieldFrame {...frameProps}>
      <View
        style={[
          boxStyles.box,
          styles.row,
          Boolean(errorMessage) && boxStyles.invalid,
          isDisabled && boxStyles.disabled,
        ]}
      >
        <PressableArea
          aria-label={label}
          aria-valuetext={valueText ?? placeholder}
          disabled={isDisabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={[styles.row, styles.target]}
        >
          {icon && <Icon name={icon} />}
          <View style={styles.text}>
            <ThemedText
              color={valueText ? 'text' : 'secondaryText'}
              numberOfLines={2}
            >
              {valueText ?? placeholder}
            </ThemedText>
            {description ? (
              <ThemedText
                variant="caption"
                color="secondaryText"
                numberOfLines={2}
              >
                {description}
              </ThemedText>
            ) : null}
          </View>
          {!isClearable && !isDisabled && <Icon name="chevron-down" />}
        </PressableArea>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.clearValue', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    alignSelf: 'stretch',
    gap: CARD_GAP,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
});
