import moment, { type Moment } from 'moment';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLanguage } from '../../../src/shared/i18n';
import { useThemedStyles, type Theme } from '../../../src/shared/theme';
import { AppText, IconButton, Touchable } from '../../../src/shared/ui';
import { PREVIEW_MESSAGES } from '../messages';

const MAX_WEEK_COUNT = 6;

interface MonthCalendarProps {
  selection: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives the pressed day at the time of `selection`. */
  onSelect(selection: Date): void;
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const messages = PREVIEW_MESSAGES[getLanguage()].picker;
  const [month, setMonth] = useState(() => moment(props.selection).startOf('month'));
  const days = Array.from({ length: month.daysInMonth() }, (_, index) => month.clone().add(index, 'days'));

  function shiftMonth(offset: number): void {
    setMonth(month.clone().add(offset, 'months'));
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton icon="chevron-left" label={messages.previousMonth} onPress={() => shiftMonth(-1)} />
        <AppText variant="bodyStrong" aria-live="polite" style={styles.capitalized}>
          {month.format('MMMM YYYY')}
        </AppText>
        <IconButton icon="chevron-right" label={messages.nextMonth} onPress={() => shiftMonth(1)} />
      </View>
      <View aria-hidden style={styles.header}>
        {moment.weekdaysShort().map((weekday) => (
          <AppText
            key={weekday}
            variant="badge"
            tone="muted"
            isCentered
            style={[styles.cell, styles.capitalized]}
          >
            {weekday}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>
        {Array.from({ length: month.day() }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {days.map((day) => (
          <DayButton key={day.date()} day={day} {...props} />
        ))}
      </View>
    </View>
  );
}

function DayButton({
  day,
  selection,
  minimumDate,
  maximumDate,
  onSelect,
}: MonthCalendarProps & { day: Moment }): ReactNode {
  const styles = useThemedStyles(createStyles);
  const isSelected = day.isSame(selection, 'day');
  const isDisabled = !day.isBetween(minimumDate ?? day, maximumDate ?? day, 'day', '[]');

  return (
    <Touchable
      aria-label={day.format('D MMMM YYYY')}
      aria-pressed={isSelected}
      disabled={isDisabled}
      style={styles.cell}
      onPress={() => onSelect(day.clone().hour(selection.getHours()).minute(selection.getMinutes()).toDate())}
    >
      <View
        style={[styles.day, day.isSame(moment(), 'day') && styles.today, isSelected && styles.selectedDay]}
      >
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          style={[isDisabled && styles.disabledText, isSelected && styles.selectedText]}
        >
          {day.date()}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radius, sizes, spacing, tones }: Theme) =>
  StyleSheet.create({
    calendar: { gap: spacing.sm },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    capitalized: { textTransform: 'capitalize' },
    // A fixed height keeps the month buttons still when the number of weeks changes.
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'stretch',
      height: MAX_WEEK_COUNT * (sizes.chip + spacing.xs),
    },
    cell: { width: '14.28%', alignItems: 'center', justifyContent: 'center' },
    day: {
      width: sizes.chip,
      height: sizes.chip,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    today: { backgroundColor: tones.brand.tint },
    selectedDay: { backgroundColor: tones.brand.color },
    selectedText: { color: colors.textOnBrand },
    disabledText: { color: colors.inactive },
  });
