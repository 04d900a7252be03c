import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useDevice } from '../../contexts/DeviceContext';
import { useFormat } from '../../hooks/useFormat';
import type { Sighting } from '../../services/api/alerts';
import { space } from '../../styles/theme';

interface Props {
  name: string;
  latest?: Sighting;
  now: number;
}

export function EmergencyServices({ name, latest, now }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sharing } = useDevice();
  const [failed, setFailed] = useState<'cannotDial' | 'cannotShare'>();

  const dial = () =>
    void Linking.openURL('tel:911').catch(() => setFailed('cannotDial'));

  function share(fix: Sighting) {
    const message = t('sos.shared', {
      name,
      coordinates: format.coordinates(fix),
      distance: format.distance(fix.accuracyM),
      when: format.moment(fix.recordedAt, now),
    });
    sharing.text(message).catch(() => setFailed('cannotShare'));
  }

  return (
    <View style={!failed && styles.tight}>
      <AppText variant="detail" color="textSecondary" center>
        {t('sos.no911')}
      </AppText>
      <View style={styles.links}>
        <Button
          variant="link"
          icon="phone-call"
          label={t('sos.call911')}
          onPress={dial}
        />
        {latest && (
          <Button
            variant="link"
            icon="share"
            label={t('sos.share')}
            onPress={() => share(latest)}
          />
        )}
      </View>
      {failed && <Notice tone="danger" message={t(`sos.${failed}`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' own height makes the card's last margin.
  tight: { marginBottom: -space.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
