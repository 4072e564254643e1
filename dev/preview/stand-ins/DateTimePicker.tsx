import moment from 'moment';
import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateTimePickerProps } from '../../../src/shared/device';
import { DateTimeSheet } from '../../../src/shared/device/expo/DateTimeSheet';
import { getLanguage } from '../../../src/shared/i18n';
import { useTheme, type Theme } from '../../../src/shared/theme';
import { AppText } from '../../../src/shared/ui';
import { PREVIEW_MESSAGES } from '../messages';
import { MonthCalendar } from './MonthCalendar';

const TIME_FORMAT = 'HH:mm';

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <DateTimeSheet
      {...props}
      renderInput={(selection, setSelection) => (
        <>
          <MonthCalendar
            selection={selection}
            minimumDate={props.minimumDate}
            maximumDate={props.maximumDate}
            onSelect={setSelection}
          />
          <TimeInput selection={selection} onSelect={setSelection} />
        </>
      )}
    />
  );
}

function TimeInput({ selection, onSelect }: { selection: Date; onSelect(selection: Date): void }): ReactNode {
  const theme = useTheme();
  const label = PREVIEW_MESSAGES[getLanguage()].picker.time;

  function selectTime(text: string): void {
    const time = moment(text, TIME_FORMAT, true);
    if (time.isValid()) {
      onSelect(moment(selection).hour(time.hour()).minute(time.minute()).startOf('minute').toDate());
    }
  }

  return (
    <View style={styles.timeRow}>
      <AppText variant="bodyStrong">{label}</AppText>
      <input
        type="time"
        aria-label={label}
        defaultValue={moment(selection).format(TIME_FORMAT)}
        style={getInputStyle(theme)}
        onChange={(event) => selectTime(event.target.value)}
      />
    </View>
  );
}

function getInputStyle({ colors, colorScheme, radius, sizes, spacing, typography }: Theme): CSSProperties {
  return {
    height: sizes.touchTarget,
    paddingInline: spacing.md,
    border: 'none',
    borderRadius: radius.field,
    backgroundColor: colors.field,
    color: colors.text,
    colorScheme,
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
  };
}

const styles = StyleSheet.create({
  timeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
