import { isPlaced, isUsable, zoneAround } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow, type RowProps } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useSurroundings } from '../../hooks/useGeo';
import { useZones } from '../../hooks/useZones';
import type { KnownAlert, Sighting } from '../../services/api/alerts';

function LastPlace({ alert, fix }: { alert: KnownAlert; fix: Sighting }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zones = useZones(alert.familyId).records.filter(isPlaced);
  const here = isUsable(fix) ? zoneAround(zones, fix) : undefined;
  // A missed arrival's zone is where the child was not.
  const zone = alert.type === 'watch_silent' ? alert.zoneName : here?.name;
  const { near } = useSurroundings(zone ? undefined : fix);
  const spot =
    near ??
    `${format.coordinates(fix)} ±\u00A0${format.distance(fix.accuracyM)}`;
  return (
    <AppText variant="detail" color="textSecondary">
      {t('absence.lastPlace', {
        place: zone ?? spot,
        when: format.beside(fix.recordedAt, alert.occurredAt),
      })}
    </AppText>
  );
}

/** A missed arrival or a silent watch. Until it is over, it says what is known and opens the map. */
export function AbsenceRow({
  alert,
  openMap,
  ...row
}: RowProps & { alert: KnownAlert; openMap: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { occurredAt, resolvedAt, battery, position } = alert;
  const isSilence = alert.type === 'watch_silent';
  const isUnconfirmed = !isSilence && alert.noRecentPosition;
  const title = isUnconfirmed
    ? t('absence.unconfirmed', { name: alert.childName, zone: alert.zoneName })
    : row.title;
  const timeAnd = (fact: string | false | undefined) =>
    [format.time(occurredAt), fact].filter(Boolean).join(' · ');

  if (resolvedAt) {
    const ending = t(isSilence ? 'absence.back' : 'absence.arrived', {
      when: format.beside(resolvedAt, occurredAt),
    });
    return <ListRow {...row} title={title} detail={timeAnd(ending)} />;
  }

  const fact = isSilence
    ? battery !== undefined &&
      t('sos.battery', { percent: format.percent(battery) })
    : isUnconfirmed && t('absence.noRecentPosition');

  return (
    <ListRow {...row} title={title} detail={timeAnd(fact)} onPress={openMap}>
      {position && <LastPlace alert={alert} fix={position} />}
    </ListRow>
  );
}
