import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useIsCramped } from '../../components/useIsCramped';
import { useLocate } from '../../hooks/useLocate';
import { useMay } from '../../hooks/useMembership';
import type { Child } from '../../hooks/useWatches';
import type { WatchNow } from '../../hooks/useWatchNow';
import { useWhereabouts } from '../../hooks/useZones';
import { space } from '../../styles/theme';
import { FixAge } from './FixAge';
import { RefreshOutcome } from './RefreshOutcome';
import { StatusChips } from './StatusChips';

interface Props {
  child: Child;
  watch: WatchNow;
  notices: ReactNode;
}

export function ChildStatus({ child, watch, notices }: Props) {
  const { t } = useTranslation();
  const { state, failure, locate } = useLocate(child);
  const watchOffline = watch.link === 'offline';
  const locating =
    state === 'sending' || (state === 'waiting' && !watchOffline);
  const seesLocation = useMay(child.familyId, 'seeLocation');
  const zone = useWhereabouts(child.familyId, watch.position);
  // In large text the age of the fix needs the whole width, and a notice would push it out of sight.
  const isCramped = useIsCramped();
  const age = <FixAge watch={watch} zone={zone} seesLocation={seesLocation} />;
  return (
    <>
      {!isCramped && notices}
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText heading variant="title" color="primary" numberOfLines={2}>
            {zone && watch.fresh
              ? `${child.childName} · ${zone.name}`
              : child.childName}
          </AppText>
          {!isCramped && age}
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
      {isCramped && age}
      {isCramped && notices}
      <StatusChips child={child} watch={watch} />
      <RefreshOutcome
        state={state}
        failure={failure}
        watchOffline={watchOffline}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1, gap: 2 },
});
