/** The month grid of the preview's date picker. */
import { range } from 'es-toolkit';
import moment, { type Moment } from 'moment';
import { useState } from 'react';
import { View } from 'react-native';

import {
  IconButton,
  PressableArea,
  ThemedText,
} from '../../src/shared/components';
import {
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TOUCH_SIZE,
} from '../../src/shared/theme';

type Props = {
  value: Moment;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Moment) => void;
};

export function CalendarMonth({
  value,
  minimumDate,
  maximumDate,
  onChange,
}: Props) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => value.clone().startOf('month'));

  function renderDay(date: number) {
    const day = value
      .clone()
      .set({ year: month.year(), month: month.month(), date });
    const isSelected = day.isSame(value, 'day');
    const isDisabled =
      day.isBefore(minimumDate ?? day, 'day') ||
      day.isAfter(maximumDate ?? day, 'day');
    return (
      <PressableArea
        key={date}
        aria-label={day.format('LL')}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onChange(day)}
        style={[
          styles.cell,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <ThemedText weight="medium" color={isSelected ? 'onFill' : 'text'}>
          {date}
        </ThemedText>
      </PressableArea>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <ThemedText variant="cardTitle" style={styles.title}>
          {month.format('MMMM YYYY')}
        </ThemedText>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(month.clone().subtract(1, 'month'))}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(month.clone().add(1, 'month'))}
        />
      </View>
      <View style={styles.row}>
        {moment.weekdaysShort().map(weekday => (
          <View key={weekday} style={[styles.cell, styles.weekday]}>
            <ThemedText variant="tag" color="secondaryText">
              {weekday}
            </ThemedText>
          </View>
        ))}
        {range(month.day()).map(index => (
          <View key={index} style={styles.cell} />
        ))}
        {range(1, month.daysInMonth() + 1).map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flex: 1 },
  cell: {
    width: '14.28%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.input,
  },
  weekday: { height: 28 },
  selected: { backgroundColor: colors.primaryFill },
  disabled: { opacity: 0.3 },
}));
