import { isDayOff, LIMITS, type DaysOff } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, ToggleRow } from '../../components/ListRow';
import { useManagedWatch } from '../../components/watchList/forWatch';
import { ItemSync } from '../../components/watchList/ItemSync';
import { useCalendarWords } from '../../hooks/useCalendarWords';
import type { ClassModeNow } from '../../hooks/useClassMode';

export function DaysOffList({
  daysOff,
  today,
}: Pick<ClassModeNow, 'daysOff' | 'today'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useCalendarWords();
  const { child, editable } = useManagedWatch();

  // The switch stands for a range of today alone, with no name.
  const switched = daysOff.records.find(
    ({ label, firstDay, lastDay }) =>
      !label && firstDay === today && lastDay === today,
  );
  const ranges = daysOff.records
    .filter(range => range !== switched && range.lastDay >= today)
    .sort((a, b) => a.firstDay.localeCompare(b.firstDay));
  const isInRange = isDayOff(ranges, today);
  const isFull = ranges.length + (switched ? 1 : 0) >= LIMITS.daysOffPerWatch;

  function switchToday() {
    const name = t('daysOff.today');
    if (switched) void daysOff.remove(switched.id, name);
    else void daysOff.create({ firstDay: today, lastDay: today }, name);
  }
  const open = (range?: DaysOff) =>
    navigation.navigate('DaysOffEditor', {
      watchId: child.id,
      itemId: range?.id,
    });

  return (
    <ListGroup title={t('daysOff.title')}>
      <View>
        <ToggleRow
          icon="sun"
          tint="amber"
          title={t('daysOff.today')}
          checked={!!switched || isInRange}
          onChange={switchToday}
          disabledReason={
            isInRange
              ? t('daysOff.inRange')
              : editable
                ? undefined
                : t('watchList.setByAdmin')
          }
        />
        {switched && <ItemSync item={switched} />}
      </View>
      {ranges.map(range => (
        <View key={range.id}>
          <ListRow
            icon="calendar"
            tint="sky"
            title={range.label ?? t('daysOff.unnamed')}
            detail={words.range(range)}
            onPress={editable ? () => open(range) : undefined}
          />
          <ItemSync item={range} />
        </View>
      ))}
      {editable && (
        <ListRow
          icon="plus"
          tint={isFull ? 'slate' : 'teal'}
          title={t('daysOff.add')}
          detail={isFull ? t('errors.days_off_limit') : undefined}
          onPress={isFull ? undefined : open}
        />
      )}
    </ListGroup>
  );
}
