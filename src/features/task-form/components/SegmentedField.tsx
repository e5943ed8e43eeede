/** A field that shows all of its few options side by side. */
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import {
  FieldFrame,
  Icon,
  PressableArea,
  type SelectOption,
  ThemedText,
  useIsNarrowLayout,
} from '../../../shared/components';
import {
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  SPACE,
  useTheme,
} from '../../../shared/theme';
import type { TaskFormControl } from '../utils/taskFormSchema';

type Props = {
  control: TaskFormControl;
  name: 'type' | 'priority';
  label: string;
  options: readonly SelectOption<string>[];
};

export function SegmentedField({ control, name, label, options }: Props) {
  const { field } = useController({ control, name });
  const styles = useStyles();
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        {options.map(option => (
          <Segment
            key={option.value}
            option={option}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

type SegmentProps = {
  option: SelectOption<string>;
  isSelected: boolean;
  onPress: () => void;
};

function Segment({ option, isSelected, onPress }: SegmentProps) {
  const { label, icon, tone = 'info' } = option;
  const { colors, tints } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const color = isSelected ? tone : 'secondaryText';
  return (
    <PressableArea
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.segment,
        !isNarrow && styles.equalWidth,
        isSelected && {
          borderColor: colors[tone],
          backgroundColor: tints[tone],
        },
      ]}
    >
      {icon && <Icon name={icon} color={color} />}
      <ThemedText variant="label" color={color}>
        {label}
      </ThemedText>
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER_RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
