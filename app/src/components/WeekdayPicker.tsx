import { SCHOOL_WEEK, WEEK } from '@mitaine/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { colors, radius, sizes } from '../styles/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  /** 1 is Monday. */
  weekdays: readonly number[];
  /** Without it, the days are only shown. */
  onChange?: (weekdays: number[]) => void;
}

export function WeekdayPicker({ label, weekdays, onChange }: Props) {
  const format = useFormat();
  const [room, setRoom] = useState(Infinity);
  // Where seven targets do not fit, the weekend has its own line.
  const isSplit = !!onChange && room < WEEK.length * sizes.target;
  const toggle = (toggled: number) =>
    onChange?.(
      WEEK.filter(day => weekdays.includes(day) !== (day === toggled)),
    );

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={event => setRoom(event.nativeEvent.layout.width)}
    >
      <View style={[styles.week, isSplit && styles.split]}>
        {WEEK.map(day => {
          const checked = weekdays.includes(day);
          const name = format.weekday(day);
          return (
            <Tappable
              key={day}
              role="checkbox"
              aria-label={name}
              aria-checked={checked}
              disabled={!onChange}
              onPress={() => toggle(day)}
              style={[styles.cell, onChange && styles.target]}
            >
              <View style={[styles.day, checked && styles.checked]}>
                <AppText
                  variant="label"
                  color={checked ? 'onColor' : 'textSoft'}
                  maxFontSizeMultiplier={1.5}
                >
                  {name.charAt(0).toUpperCase()}
                </AppText>
              </View>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  split: { flexWrap: 'wrap', width: (SCHOOL_WEEK.length + 0.5) * sizes.target },
  cell: { width: '14.28%', padding: 2 },
  target: { minWidth: sizes.target },
  day: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primarySoft,
  },
  checked: { backgroundColor: colors.primary },
});
