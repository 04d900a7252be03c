import { SCHOOL_WEEK, WEEK } from '@mitaine/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { colors, radius, sizes } from '../styles/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';
import { useIsCramped } from './useIsCramped';

const WEEKEND = WEEK.slice(SCHOOL_WEEK.length);

interface Props {
  label: string;
  /** 1 is Monday. */
  weekdays: readonly number[];
  /** Without it, the days are only shown. */
  onChange?: (weekdays: number[]) => void;
}

export function WeekdayPicker({ label, weekdays, onChange }: Props) {
  const format = useFormat();
  const isCramped = useIsCramped();
  const [room, setRoom] = useState(Infinity);
  // Where seven targets do not fit, the school week and the weekend each fill a line.
  const isSplit = !!onChange && room < WEEK.length * sizes.target;
  const lines = isSplit ? [SCHOOL_WEEK, WEEKEND] : [WEEK];
  const toggle = (toggled: number) =>
    onChange?.(
      WEEK.filter(day => weekdays.includes(day) !== (day === toggled)),
    );

  /** As much of the day's name as its key has room for. */
  function captionOf(day: number) {
    const name = format.weekday(day);
    if (isSplit && WEEKEND.includes(day)) return name;
    return name.slice(0, isSplit && !isCramped ? 3 : 1);
  }

  function renderDay(day: number) {
    const checked = weekdays.includes(day);
    return (
      <Tappable
        key={day}
        role="checkbox"
        aria-label={format.weekday(day)}
        aria-checked={checked}
        disabled={!onChange}
        onPress={() => toggle(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            isSplit ? styles.tile : styles.disc,
            checked && styles.checked,
          ]}
        >
          <AppText
            variant="label"
            color={checked ? 'onColor' : 'textSoft'}
            maxFontSizeMultiplier={1.5}
            style={styles.caption}
          >
            {captionOf(day)}
          </AppText>
        </View>
      </Tappable>
    );
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={event => setRoom(event.nativeEvent.layout.width)}
    >
      {lines.map(days => (
        <View key={days[0]} style={styles.line}>
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  cell: { flex: 1, padding: 2 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primarySoft,
  },
  disc: { aspectRatio: 1, borderRadius: radius.round },
  tile: { minHeight: sizes.target - 4, borderRadius: radius.iconTile },
  checked: { backgroundColor: colors.primary },
  caption: { textTransform: 'capitalize' },
});
