import { weekdayOf, type LocalDay } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { useFormat } from '../../hooks/useFormat';
import { colors, radius, sizes, textGrowth } from '../../styles/theme';

/** Half the gap between two days. It is part of each one's target, so that a week fits in 320 points. */
const RIM = 2;

interface Props {
  days: LocalDay[];
  value: LocalDay;
  onChange: (day: LocalDay) => void;
}

export function DayPicker({ days, value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View role="radiogroup" aria-label={t('history.day')} style={styles.days}>
      {days.map(day => {
        const chosen = day === value;
        const text = {
          color: chosen ? 'onColor' : 'text',
          maxFontSizeMultiplier: textGrowth.bar,
        } as const;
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
            <AppText {...text} variant="tiny">
              {format.shortWeekday(weekdayOf(day))}
            </AppText>
            <AppText {...text} variant="title">
              {date}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Centred, so that on a small phone the week runs evenly into the page's margins.
  days: { flexDirection: 'row', justifyContent: 'center', margin: -RIM },
  day: {
    flex: 1,
    minWidth: sizes.target,
    alignItems: 'center',
    paddingVertical: 7,
    borderRadius: radius.control + RIM,
    borderWidth: RIM,
    borderColor: colors.page,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.primary },
});
