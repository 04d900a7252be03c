import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useZones } from '../../hooks/useZones';
import { SilenceChip } from './SilenceRow';
import { StopNumber } from './StopNumber';
import type { StopEntry } from './timeline';
import type { DayWording } from './useDayWording';

interface Props extends StopEntry {
  familyId: string;
  wording: DayWording;
  chosen: boolean;
  onChoose: (stopId?: string) => void;
}

export function StopRow({
  stop,
  number,
  silences,
  familyId,
  wording,
  chosen,
  onChoose,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const zones = useZones(familyId);
  const { times, duration, ongoing } = wording.stop(stop);
  const start = { lat: stop.lat, lng: stop.lng };

  return (
    <>
      <ListRow
        leading={<StopNumber numbers={[number]} chosen={chosen} />}
        title={stop.name ?? stop.address ?? format.coordinates(stop)}
        detail={stop.name && stop.address ? `${stop.address}\n${times}` : times}
        trailing={
          <View>
            <Chip label={duration} tone={ongoing ? 'success' : 'neutral'} />
          </View>
        }
        trailsTitle
        chevron={false}
        onPress={() => onChoose(chosen ? undefined : stop.id)}
      >
        {silences.map(silence => (
          <SilenceChip key={silence.from} label={wording.silence(silence)} />
        ))}
      </ListRow>
      {chosen && !stop.name && zones.editable && (
        <Button
          variant="link"
          icon="shield"
          label={t('history.makeZone')}
          disabledReason={zones.full ? t('errors.zone_limit') : undefined}
          onPress={() => navigation.navigate('ZoneEditor', { familyId, start })}
        />
      )}
    </>
  );
}
