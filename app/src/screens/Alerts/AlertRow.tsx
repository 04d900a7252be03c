import type { AlertType } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, type RowProps } from '../../components/ListRow';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useFormat } from '../../hooks/useFormat';
import type { KnownAlert } from '../../services/api/alerts';
import { answerOf } from '../SosDetail/answer';
import { AbsenceRow } from './AbsenceRow';

const LOOKS: Record<AlertType, Pick<RowProps, 'icon' | 'tint'>> = {
  sos: { icon: 'alert-triangle', tint: 'red' },
  zone_enter: { icon: 'log-in', tint: 'green' },
  zone_exit: { icon: 'log-out', tint: 'amber' },
  not_arrived: { icon: 'flag', tint: 'amber' },
  watch_silent: { icon: 'wifi-off', tint: 'slate' },
  low_battery: { icon: 'battery', tint: 'amber' },
};

export function AlertRow({ alert }: { alert: KnownAlert }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { choose } = useChosenChild();
  const { type, familyId, id: alertId } = alert;
  const time = format.time(alert.occurredAt);
  const title = t(`alerts.types.${type}`, {
    name: alert.childName,
    zone: alert.zoneName,
    percent: format.percent(alert.battery ?? 0),
  });

  function openMap() {
    choose(alert.watchId);
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }

  if (type === 'not_arrived' || type === 'watch_silent') {
    return (
      <AbsenceRow
        {...LOOKS[type]}
        title={title}
        alert={alert}
        openMap={openMap}
      />
    );
  }
  if (type !== 'sos') {
    return (
      <ListRow {...LOOKS[type]} title={title} detail={time} onPress={openMap} />
    );
  }
  return (
    <ListRow
      {...LOOKS.sos}
      title={title}
      detail={`${time} · ${answerOf(alert, t)}`}
      onPress={() => navigation.navigate('SosDetail', { familyId, alertId })}
    />
  );
}
