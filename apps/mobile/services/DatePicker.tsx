import { getLocalTime } from '@forecount/domain';
import { Button, type DatePickerProps, Sheet, useTheme } from '@forecount/ui';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

/** iOS takes the hour cycle from the locale, and the app shows 24-hour times. */
const TIME_LOCALE = 'en-GB';

interface PickerOptions {
  mode: DatePickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName?: string;
}

/** A time is picked in UTC, which skips no hour, and a date at noon in the device's zone. */
function buildOptions({
  mode,
  value,
  min,
  max,
}: DatePickerProps): PickerOptions {
  if (mode === 'time') {
    return {
      mode,
      value: new Date(`2000-01-01T${value || '12:00'}:00Z`),
      timeZoneName: 'UTC',
    };
  }
  return {
    mode,
    value: dayjs(value || max || min)
      .hour(12)
      .toDate(),
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
  };
}

function formatSelection(mode: DatePickerProps['mode'], date: Date): string {
  return mode === 'time'
    ? getLocalTime(date, 'UTC')
    : dayjs(date).format('YYYY-MM-DD');
}

/** Opens the dialog once. The library's component resets it whenever a callback changes. */
function AndroidPicker(props: DatePickerProps): ReactNode {
  const { mode } = props;
  const selectDate = useEffectEvent((date: Date) =>
    props.onChange(formatSelection(mode, date)),
  );
  const dismissPicker = useEffectEvent(() => props.onDismiss());
  const [options] = useState(() => buildOptions(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [options]);

  return null;
}

/** The control reports every change of month or wheel, so the choice is confirmed. */
function IosPicker(props: DatePickerProps): ReactNode {
  const { mode, label, onChange, onDismiss } = props;
  const { t, i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const options = buildOptions(props);
  const [selectedDate, setSelectedDate] = useState(options.value);

  return (
    <Sheet
      title={label}
      onClose={onDismiss}
      footer={
        <Button
          label={t('actions.done')}
          onPress={() => onChange(formatSelection(mode, selectedDate))}
        />
      }
    >
      <DateTimePicker
        {...options}
        testID="date-picker"
        value={selectedDate}
        display={mode === 'time' ? 'spinner' : 'inline'}
        locale={mode === 'time' ? TIME_LOCALE : i18n.language}
        accentColor={colors.accent}
        themeVariant={colorScheme}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
}

export const NativeDatePicker =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
