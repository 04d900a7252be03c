import { MINUTE, nextAlarm } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useArrivals } from '../../hooks/useArrivals';
import { useNow } from '../../hooks/useNow';
import type { Child } from '../../hooks/useWatches';

/** The way in from the Watch tab, with the arrival that comes next. */
export function ArrivalsRow({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { list, zones, named } = useArrivals(child);
  const next = nextAlarm(named, child.clock, useNow(MINUTE))?.alarm;
  const detail = next
    ? t('arrivals.name', { zone: next.zoneName, time: next.time })
    : t(named.length > 0 ? 'arrivals.allOff' : 'arrivals.purpose');
  const isKnown = list.isLoaded && zones.isLoaded;
  return (
    <ListRow
      icon="flag"
      tint="amber"
      title={t('arrivals.title')}
      detail={isKnown ? detail : undefined}
      onPress={() => navigation.navigate('Arrivals', { watchId: child.id })}
    />
  );
}
