import { weekdayOf, type LocalDay } from '@mitaine/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { useFormat } from '../../hooks/useFormat';
import { colors, radius, sizes, space } from '../../styles/theme';

interface Props {
  days: LocalDay[];
  value: LocalDay;
  onChange: (day: LocalDay) => void;
}

export function DayPicker({ days, value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const scroller = useRef<ScrollView>(null);

  return (
    <View role="radiogroup" aria-label={t('history.day')}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.days}
        // Where the week does not fit, today is the day in view.
        onContentSizeChange={() =>
          scroller.current?.scrollToEnd({ animated: false })
        }
      >
        {days.map(day => {
          const chosen = day === value;
          const color = chosen ? 'onColor' : 'text';
          const date = Number(day.slice(-2));
          return (
            <Tappable
              key={day}
              role="radio"
              aria-checked={chosen}
              aria-label={`${format.weekday(weekdayOf(day))} ${date}`}
              onPress={() => onChange(day)}
              style={[styles.day, chosen && styles.chosen]}
            >
              <AppText variant="tiny" color={color}>
                {format.shortWeekday(weekdayOf(day))}
              </AppText>
              <AppText variant="title" color={color}>
                {date}
              </AppText>
            </Tappable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexGrow: 1, gap: space.xs },
  day: {
    flexGrow: 1,
    minWidth: sizes.target,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 7,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.primary },
});
