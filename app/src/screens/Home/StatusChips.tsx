import { isUsable, LIMITS } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useFormat } from '../../hooks/useFormat';
import type { Child } from '../../hooks/useWatches';
import type { WatchNow } from '../../hooks/useWatchNow';
import { ClassChip } from './ClassChip';
import { FollowChip } from './FollowChip';

const LINK_LOOKS = {
  online: { icon: 'wifi', tone: 'success' },
  offline: { icon: 'wifi-off', tone: 'warning' },
  unknown: { icon: 'help-circle', tone: 'neutral' },
} as const;

export function StatusChips({
  child,
  watch,
}: {
  child: Child;
  watch: WatchNow;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { link, battery, position } = watch;
  return (
    <View style={styles.chips}>
      <Chip label={t(`watch.link.${link}`)} {...LINK_LOOKS[link]} />
      {battery !== null && (
        <Chip
          icon="battery"
          tone={battery <= LIMITS.lowBatteryPercent ? 'danger' : 'neutral'}
          label={format.percent(battery)}
          spokenAs={t('home.battery', { percent: format.percent(battery) })}
        />
      )}
      {position && (
        <Chip
          icon="crosshair"
          tone={isUsable(position) ? 'neutral' : 'warning'}
          label={`± ${format.distance(position.accuracyM)}`}
          spokenAs={t('home.accuracy', {
            distance: format.distance(position.accuracyM),
          })}
        />
      )}
      <ClassChip child={child} />
      <FollowChip child={child} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
