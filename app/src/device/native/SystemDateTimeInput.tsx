import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { colors, radius, sizes, space } from '../../styles/theme';
import type { DateTimeInputProps } from '../dateTime';

const PATTERNS = { time: 'HH:mm', date: 'yyyy-MM-dd' };
/** No clock changes on this day, so every time of day exists on it. */
const PLAIN_DAY = new Date(2024, 0, 10);

export function SystemDateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps) {
  const { language } = useTranslation().i18n;
  const picker = {
    mode,
    value: parse(value, PATTERNS[mode], PLAIN_DAY),
    onValueChange: (_: unknown, picked: Date) =>
      onChange(format(picked, PATTERNS[mode])),
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={styles.control}>
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant="light"
          accentColor={colors.primary}
          // iOS has no 24-hour option: it follows the locale.
          locale={mode === 'time' ? 'en-GB' : `${language}-CA`}
          accessibilityLabel={label}
        />
      </View>
    );
  }
  return (
    <Tappable
      aria-label={`${label}, ${value}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      style={[styles.control, styles.box]}
    >
      <AppText>{value}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.control,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  box: {
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
