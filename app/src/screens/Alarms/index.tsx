import { LIMITS } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { EmptyView } from '../../components/states/EmptyView';
import { forWatch, useManagedWatch } from '../../components/watchList/forWatch';
import { ListPage } from '../../components/watchList/ListPage';
import { TimedCard } from '../../components/watchList/TimedCard';
import { CATEGORY_LOOKS } from './categories';
import { useNextAlarm } from './useNextAlarm';

export const AlarmsScreen = forWatch(function Alarms() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useManagedWatch();
  const { alarms, next } = useNextAlarm(child);
  const byTime = [...alarms.records].sort((a, b) =>
    a.time.localeCompare(b.time),
  );
  const isFull = byTime.length >= LIMITS.alarmsPerWatch;
  const open = (itemId?: string) =>
    navigation.navigate('AlarmEditor', { watchId: child.id, itemId });

  return (
    <ListPage
      title={t('alarms.titleOf', { name: child.childName })}
      setting="alarms"
      lists={[alarms]}
      add={{
        label: t('alarms.add'),
        disabledReason: isFull ? t('errors.alarm_limit') : undefined,
        onPress: open,
      }}
    >
      {byTime.length === 0 ? (
        <EmptyView
          icon="bell"
          title={t('alarms.none')}
          message={t('alarms.noneHelp')}
        />
      ) : (
        <Notice
          icon={next ? 'bell' : 'bell-off'}
          message={next ? t('alarms.next', next) : t('alarms.allOff')}
        />
      )}
      {byTime.map(alarm => (
        <TimedCard
          key={alarm.id}
          item={alarm}
          time={alarm.time}
          detail={alarm.label}
          leading={<IconTile {...CATEGORY_LOOKS[alarm.category]} />}
          name={`${alarm.time} ${alarm.label}`}
          onOpen={() => open(alarm.id)}
          onChange={changes => alarms.update(alarm.id, changes, alarm.label)}
        />
      ))}
    </ListPage>
  );
});
