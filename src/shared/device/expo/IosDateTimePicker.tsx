import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getLanguage } from '../../i18n';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../contracts/system';
import { DateTimeSheet } from './DateTimeSheet';

// en-GB matches the app's English formats: day before month, and a 24-hour clock.
const PICKER_LOCALES = { en: 'en-GB', 'pt-BR': 'pt-BR' };

export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <DateTimeSheet
      {...props}
      renderInput={(selection, setSelection) => (
        <NativeDateTimePicker
          mode="datetime"
          // The spinner is the only display that follows `locale` reliably.
          display="spinner"
          locale={PICKER_LOCALES[getLanguage()]}
          themeVariant={colorScheme}
          value={selection}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          style={styles.picker}
          onValueChange={(_event, date) => setSelection(date)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
