import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useAppTheme } from '@/theme';
import { DateButton } from './DateButton';

const MONDAY = 1;

/** All dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  date: string;
  minimumDate: string;
  maximumDate: string;
  /** `date` as the user reads it. */
  label: string;
  onChange: (date: string) => void;
}

// The native pickers work in the device's time zone, so dates cross the boundary as local noon.
function toLocalNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function toCalendarDate(localDate: Date): string {
  const utcMidnight = Date.UTC(localDate.getFullYear(), localDate.getMonth(), localDate.getDate());
  return new Date(utcMidnight).toISOString().slice(0, 10);
}

export function DatePicker({
  date,
  minimumDate,
  maximumDate,
  label,
  onChange,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { dark, palette } = useAppTheme();
  const pickerProps = {
    value: toLocalNoon(date),
    minimumDate: toLocalNoon(minimumDate),
    maximumDate: toLocalNoon(maximumDate),
    onValueChange: (_event: unknown, pickedDate: Date) => onChange(toCalendarDate(pickedDate)),
  };

  if (Platform.OS === 'android') {
    return (
      <DateButton
        label={label}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, firstDayOfWeek: MONDAY })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      locale={t('time.locale')}
      themeVariant={dark ? 'dark' : 'light'}
      accentColor={palette.accent}
      style={styles.compactPicker}
    />
  );
}

const styles = StyleSheet.create({ compactPicker: { alignSelf: 'center' } });
