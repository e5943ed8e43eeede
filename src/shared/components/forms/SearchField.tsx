/** A search input with a clear button. */
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { t } from '../../i18n';
import {
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  SPACE,
} from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../primitives/Icon';
import { ThemedTextInput } from './ThemedTextInput';

const MAX_QUERY_LENGTH = 120;

type Props = {
  value: string;
  onChangeText: (value: string) => void;
  placeholder: string;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ style, ...inputProps }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" />
      <ThemedTextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearText')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderRadius: CORNER_RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 0,
  },
}));
