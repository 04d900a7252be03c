import { LIMITS } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ToggleRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { forWatch, useManagedWatch } from '../../components/watchList/forWatch';
import { ListPage } from '../../components/watchList/ListPage';
import { TimedCard } from '../../components/watchList/TimedCard';
import { useChildEdits } from '../../hooks/useChildEdits';
import { useClassMode } from '../../hooks/useClassMode';
import { DaysOffList } from './DaysOffList';
import { hoursOf } from './ScheduleEditor';

export const ClassModeScreen = forWatch(function ClassMode() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child, editable } = useManagedWatch();
  const { update } = useChildEdits(child);
  const { schedules, daysOff, today } = useClassMode(child);
  const isFull = schedules.records.length >= LIMITS.schedulesPerWatch;
  const isPaused = !child.classModeEnabled && schedules.records.length > 0;
  const effect = t(
    child.classModeEnabled ? 'classMode.effect' : 'classMode.offEffect',
  );
  const open = (itemId?: string) =>
    navigation.navigate('ScheduleEditor', { watchId: child.id, itemId });

  return (
    <ListPage
      title={t('classMode.titleOf', { name: child.childName })}
      setting="classMode"
      lists={[schedules, daysOff]}
      add={{
        label: t('classMode.add'),
        disabledReason: isFull ? t('errors.schedule_limit') : undefined,
        onPress: open,
      }}
    >
      <ListGroup>
        <ToggleRow
          icon="book-open"
          tint="blue"
          title={t('classMode.title')}
          detail={effect}
          checked={child.classModeEnabled}
          onChange={classModeEnabled => void update({ classModeEnabled })}
          disabledReason={editable ? undefined : effect}
        />
      </ListGroup>
      <View style={styles.schedules}>
        <SectionHeading
          title={t(
            isPaused ? 'classMode.pausedSchedules' : 'classMode.schedules',
          )}
        />
        {schedules.records.length === 0 && (
          <Notice
            message={t('classMode.none')}
            detail={t('classMode.noneHelp')}
          />
        )}
        {schedules.records.map(schedule => (
          <TimedCard
            key={schedule.id}
            item={schedule}
            time={hoursOf(schedule)}
            name={hoursOf(schedule)}
            onOpen={() => open(schedule.id)}
            onChange={changes =>
              schedules.update(schedule.id, changes, hoursOf(schedule))
            }
          />
        ))}
      </View>
      <DaysOffList daysOff={daysOff} today={today} />
    </ListPage>
  );
});

const styles = StyleSheet.create({
  schedules: { gap: 10 },
});
