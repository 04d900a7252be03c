import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormat } from '../../hooks/useFormat';
import { useSurroundings } from '../../hooks/useGeo';
import { useMay } from '../../hooks/useMembership';
import type { KnownAlert, Sighting } from '../../services/api/alerts';

interface Props {
  sos: KnownAlert;
  latest?: Sighting;
  now: number;
}

/** What the map shows, as text. No position is ever given without its age. */
export function SosPlace({ sos, latest, now }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const seesLocation = useMay(sos.familyId, 'seeLocation');
  const receivesSos = useMay(sos.familyId, 'receiveSos');
  const { near, locality } = useSurroundings(latest);

  if (!latest) {
    const allowed = seesLocation || receivesSos;
    return (
      <View style={styles.texts}>
        <AppText heading aria-level={2} variant="title" color="primary">
          {t(allowed ? 'sos.noPosition' : 'home.hidden')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t(allowed ? 'sos.noPositionHelp' : 'sos.hiddenHelp')}
        </AppText>
      </View>
    );
  }

  const aged = (kind: 'pressed' | 'lastKnown' | 'later', fix: Sighting) =>
    t(`sos.position.${kind}`, {
      when: format.moment(fix.recordedAt, now),
      ago: format.ago(fix.recordedAt, now),
    });
  const own = sos.lastKnown ? 'lastKnown' : 'pressed';
  const hasMoved = latest !== sos.position;
  const facts = [`±\u00A0${format.distance(latest.accuracyM)}`];
  if (locality) facts.unshift(locality);
  if (sos.battery !== undefined) {
    const percent = format.percent(sos.battery);
    facts.push(t(hasMoved ? 'sos.batteryThen' : 'sos.battery', { percent }));
  }

  return (
    <View style={styles.texts}>
      <AppText
        heading
        aria-level={2}
        selectable
        variant="title"
        color="primary"
      >
        {near ?? format.coordinates(latest)}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        {facts.join(' · ')}
      </AppText>
      <AppText variant="label">
        {aged(hasMoved ? 'later' : own, latest)}
      </AppText>
      {hasMoved && sos.position && (
        <AppText variant="detail" color="textSecondary">
          {aged(own, sos.position)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
});
