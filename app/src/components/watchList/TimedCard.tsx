import { WEEK } from '@mitaine/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Shown } from '../../services/outbox/effects';
import { sizes, space } from '../../styles/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Tappable } from '../Tappable';
import { Toggle } from '../Toggle';
import { WeekdayPicker } from '../WeekdayPicker';
import { useManagedWatch } from './forWatch';
import { ItemSync, type ListedItem } from './ItemSync';

const MOST_OVERHANG = 10;

/** How far seven targets must reach into the card's padding to share a line, if they can. */
function overhangOn(screenWidth: number) {
  const room = screenWidth - 2 * (space.xl + space.lg);
  const overhang = Math.ceil((WEEK.length * sizes.target - room) / 2);
  return overhang > MOST_OVERHANG ? 0 : Math.max(0, overhang);
}

interface Weekly {
  weekdays: number[];
  enabled: boolean;
}

interface Props {
  item: Shown<ListedItem & Weekly>;
  time: string;
  detail?: string;
  leading?: ReactNode;
  /** What a screen reader calls the item. */
  name: string;
  onOpen: () => void;
  onChange: (changes: Partial<Weekly>) => unknown;
}

/** A schedule, alarm or arrival: its time, its days, its switch, and whether it is on the watch. */
export function TimedCard({
  item,
  time,
  detail,
  leading,
  name,
  onOpen,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { editable } = useManagedWatch();
  // An item needs a day, so taking away its last one turns it off.
  const changeDays = (weekdays: number[]) =>
    onChange(weekdays.length > 0 ? { weekdays } : { enabled: false });
  return (
    <Card variant="flush">
      <View style={styles.body}>
        <View style={styles.header}>
          <Tappable
            accessibilityHint={
              editable ? t('watchList.edit', { name }) : undefined
            }
            disabled={!editable}
            onPress={() => onOpen()}
            style={styles.opener}
          >
            {leading}
            <View style={styles.texts}>
              <AppText
                variant="figure"
                color={item.enabled ? 'text' : 'textSecondary'}
              >
                {time}
              </AppText>
              {!!detail && (
                <AppText variant="detail" color="textSecondary">
                  {detail}
                </AppText>
              )}
            </View>
          </Tappable>
          <Toggle
            label={name}
            checked={item.enabled}
            disabled={!editable}
            onChange={enabled => onChange({ enabled })}
          />
        </View>
        <View style={{ marginHorizontal: -overhangOn(width) }}>
          <WeekdayPicker
            label={t('watchList.days')}
            weekdays={item.weekdays}
            onChange={editable ? changeDays : undefined}
          />
        </View>
      </View>
      <ItemSync item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: 6, paddingHorizontal: space.lg, paddingVertical: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  opener: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  texts: { flex: 1 },
});
