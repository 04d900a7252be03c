import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Pinned } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useLocate } from '../../hooks/useLocate';
import { useMay } from '../../hooks/useMembership';
import type { Child } from '../../hooks/useWatches';
import type { WatchNow } from '../../hooks/useWatchNow';
import { useWhereabouts } from '../../hooks/useZones';
import { space } from '../../styles/theme';
import { ChildShortcuts } from './ChildShortcuts';
import { FixAge } from './FixAge';
import { RefreshOutcome } from './RefreshOutcome';
import { StatusChips } from './StatusChips';

interface Props {
  child: Child;
  watch: WatchNow;
}

export function ChildCard({ child, watch }: Props) {
  const { t } = useTranslation();
  const { state, failure, locate } = useLocate(child);
  const watchOffline = watch.link === 'offline';
  const locating =
    state === 'sending' || (state === 'waiting' && !watchOffline);
  const seesLocation = useMay(child.familyId, 'seeLocation');
  const zone = useWhereabouts(child.familyId, watch.position);
  return (
    <Card variant="floating">
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText heading variant="title" color="primary" numberOfLines={2}>
            {zone && watch.fresh
              ? `${child.childName} · ${zone.name}`
              : child.childName}
          </AppText>
          <FixAge watch={watch} zone={zone} seesLocation={seesLocation} />
        </View>
        {seesLocation && (
          <IconButton
            icon="refresh-cw"
            label={t('home.refresh.action')}
            busy={locating}
            onPress={locate}
          />
        )}
      </View>
      <Pinned>
        <StatusChips child={child} watch={watch} />
        <RefreshOutcome
          state={state}
          failure={failure}
          watchOffline={watchOffline}
        />
      </Pinned>
      <ChildShortcuts child={child} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1, gap: 2 },
});
