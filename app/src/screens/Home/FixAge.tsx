import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { useFormat } from '../../hooks/useFormat';
import type { WatchNow } from '../../hooks/useWatchNow';
import { space } from '../../styles/theme';
import type { Whereabouts } from '../../utils/whereabouts';
import { FixPlace } from './FixPlace';

interface Props {
  watch: WatchNow;
  zone?: Whereabouts;
  seesLocation: boolean;
}

/** When the position was recorded, or why there is none. */
export function FixAge({
  watch: { position, fresh, now },
  zone,
  seesLocation,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  if (!position) {
    const reason = seesLocation ? 'waiting' : 'hidden';
    return (
      <>
        <AppText variant="label">{t(`home.${reason}`)}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t(`home.${reason}Help`)}
        </AppText>
      </>
    );
  }
  const place = !zone && <FixPlace position={position} />;
  if (fresh) {
    const time = format.time(position.recordedAt);
    return (
      <>
        <AppText variant="detail" color="textSecondary">
          {zone?.since
            ? t('zones.since', { since: format.moment(zone.since, now), time })
            : t('home.fresh', { time })}
        </AppText>
        {place}
      </>
    );
  }
  return (
    <>
      <View style={styles.age}>
        <AppText variant="label">
          {t('home.stale', { when: format.moment(position.recordedAt, now) })}
        </AppText>
        <Chip
          icon="clock"
          tone="warning"
          label={format.ago(position.recordedAt, now)}
        />
      </View>
      {zone && (
        <AppText variant="detail" color="textSecondary">
          {t('zones.lastSeenIn', { name: zone.name })}
        </AppText>
      )}
      {place}
    </>
  );
}

const styles = StyleSheet.create({
  age: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
});
