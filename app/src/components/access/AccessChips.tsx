import { may, MINUTE, type Access } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { space } from '../../styles/theme';
import { Chip } from '../Chip';

/** What someone sees and receives, and until when. */
export function AccessChips({ access }: { access: Access }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  return (
    <View style={styles.chips}>
      {may(access, 'seeLocation') ? (
        <Chip tone="info" icon="map-pin" label={t('members.chips.location')} />
      ) : (
        <Chip icon="eye-off" label={t('members.chips.noLocation')} />
      )}
      {may(access, 'receiveSos') && (
        <Chip tone="success" icon="bell" label={t('members.chips.sos')} />
      )}
      {!!access.accessUntil && (
        <Chip
          tone="warning"
          icon="clock"
          label={t('members.chips.ends', {
            when: format.moment(access.accessUntil, now),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: space.xs,
  },
});
