import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text, View } from 'react-native';
import { formatDate, formatDateTime, formatLocale, formatTime } from '@/i18n/format';
import { colors } from '@/theme/tokens';
import { toWallClock } from '@/utils/wallClock';

const MODES = {
  date: { toDate: (day) => new Date(`${day}T12:00`), part: [0, 10], format: formatDate },
  time: { toDate: (time) => new Date(`2000-01-01T${time}`), part: [11], format: formatTime },
  datetime: { toDate: (moment) => new Date(moment), part: [0], format: formatDateTime },
};

/** Android has a dialog for the day and another for the time. */
function askOnAndroid([mode, ...laterModes], value, onPicked) {
  DateTimePickerAndroid.open({
    mode,
    value,
    onValueChange: (_event, date) =>
      laterModes.length ? askOnAndroid(laterModes, date, onPicked) : onPicked(date),
  });
}

/** The system's picker. Values are wall-clock text: `2027-03-28`, `09:00` or `2027-03-28T09:00`. */
export function DateInput({ mode, value, onChange, label, placeholder, disabled }) {
  const { toDate, part, format } = MODES[mode];
  const date = value ? toDate(value) : new Date();
  const pick = (picked) => onChange(toWallClock(picked).slice(...part));

  if (Platform.OS === 'ios' && value) {
    return (
      <View className="flex-1 items-start">
        <DateTimePicker
          accessibilityLabel={label}
          mode={mode}
          value={date}
          disabled={disabled}
          locale={formatLocale()}
          themeVariant="dark"
          accentColor={colors.accent.DEFAULT}
          onValueChange={(_event, picked) => pick(picked)}
        />
      </View>
    );
  }

  // The compact picker of iOS cannot be empty, so the first tap fills in the present.
  const open = () =>
    Platform.OS === 'ios'
      ? pick(date)
      : askOnAndroid(mode === 'datetime' ? ['date', 'time'] : [mode], date, pick);
  const shown = value ? format(date) : placeholder;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      disabled={disabled}
      onPress={open}
      className="min-h-12 flex-1 justify-center active:opacity-60"
    >
      <Text className={`text-left font-regular text-body ${value ? 'text-ink' : 'text-muted'}`}>{shown}</Text>
    </Pressable>
  );
}
