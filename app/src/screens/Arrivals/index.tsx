import { isDayOff, LIMITS, MINUTE, readClock } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { EmptyView } from '../../components/states/EmptyView';
import { forWatch, useManagedWatch } from '../../components/watchList/forWatch';
import { ListPage } from '../../components/watchList/ListPage';
import { TimedCard } from '../../components/watchList/TimedCard';
import { useArrivals } from '../../hooks/useArrivals';
import { useNow } from '../../hooks/useNow';
import { useDaysOff } from '../../hooks/useWatchLists';

export const ArrivalsScreen = forWatch(function Arrivals() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useManagedWatch();
  const { id: watchId, familyId, childName: name } = child;
  const { list, zones, named } = useArrivals(child);
  const today = readClock(child.clock, useNow(MINUTE)).day;
  const isOffToday = isDayOff(useDaysOff(child).records, today);
  const isFull = named.length >= LIMITS.arrivalsPerWatch;
  const hasZone = zones.records.length > 0;
  const open = (itemId?: string) =>
    navigation.navigate('ArrivalEditor', { watchId, itemId });
  const addZone = () => navigation.navigate('ZoneEditor', { familyId });

  return (
    <ListPage
      title={t('arrivals.title')}
      lists={[list, zones]}
      add={{
        label: t(hasZone ? 'arrivals.add' : 'zones.add'),
        disabledReason: isFull ? t('errors.arrival_limit') : undefined,
        onPress: hasZone ? open : addZone,
      }}
    >
      {named.length === 0 ? (
        <EmptyView
          icon="flag"
          title={t('arrivals.none')}
          message={t(hasZone ? 'arrivals.noneHelp' : 'arrivals.zoneFirst', {
            name,
          })}
        />
      ) : (
        isOffToday && (
          <Notice tone="warning" icon="sun" message={t('arrivals.dayOff')} />
        )
      )}
      {named.map(arrival => {
        const { id, time, zoneName: zone } = arrival;
        const label = t('arrivals.name', { zone, time });
        return (
          <TimedCard
            key={id}
            item={arrival}
            time={time}
            detail={zone}
            leading={<IconTile icon="flag" tint="amber" />}
            name={label}
            onOpen={() => open(id)}
            onChange={changes => list.update(id, changes, label)}
          />
        );
      })}
      {named.length > 0 && <Notice message={t('arrivals.effect', { name })} />}
    </ListPage>
  );
});
