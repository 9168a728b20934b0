import { Button, type DatePickerProps, Sheet, useTheme } from '@forecount/ui';
import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

/** The picker works in the device's zone, so dates are converted in that zone. */
function convertToDateString(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

export function NativeDatePicker({
  label,
  value,
  min,
  max,
  onChange,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() =>
    dayjs(value || max || min)
      .hour(12)
      .toDate(),
  );
  const dateProps = {
    value: selectedDate,
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...dateProps}
        onValueChange={(_event, date) => onChange(convertToDateString(date))}
        onDismiss={onDismiss}
      />
    );
  }

  // The iOS calendar also reports a change of month, so the choice is confirmed.
  return (
    <Sheet title={label} onClose={onDismiss}>
      <DateTimePicker
        {...dateProps}
        display="inline"
        locale={i18n.language}
        accentColor={colors.accent}
        themeVariant={colorScheme}
        style={styles.calendar}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button
        label={t('actions.done')}
        onPress={() => onChange(convertToDateString(selectedDate))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
