import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { shortName } from '../../components/child/shortName';
import { IconButton } from '../../components/IconButton';
import { useIsCramped } from '../../components/useIsCramped';
import { useIsNarrow } from '../../components/useIsNarrow';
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
  notice: ReactNode;
}

export function ChildStatus({ child, watch, notice }: Props) {
  const { t } = useTranslation();
  const { state, failure, locate } = useLocate(child);
  const watchOffline = watch.link === 'offline';
  const locating =
    state === 'sending' || (state === 'waiting' && !watchOffline);
  const seesLocation = useMay(child.familyId, 'seeLocation');
  const zone = useWhereabouts(child.familyId, watch.position);
  // In large text, a notice above the name would push the age of the fix out of sight.
  const isCramped = useIsCramped();
  const ageIsBeside = !useIsNarrow();
  const age = <FixAge watch={watch} zone={zone} seesLocation={seesLocation} />;
  const name = shortName(child.childName);
  return (
    <>
      {!isCramped && notice}
      <View style={styles.lines}>
        <View style={styles.header}>
          <View style={[styles.texts, styles.lines]}>
            <AppText heading variant="title" color="primary" numberOfLines={3}>
              {zone && watch.fresh ? `${name} · ${zone.name}` : name}
            </AppText>
            {ageIsBeside && age}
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
        {!ageIsBeside && age}
      </View>
      <RefreshOutcome
        state={state}
        failure={failure}
        watchOffline={watchOffline}
      />
      {isCramped && notice}
      <StatusChips child={child} watch={watch} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1, justifyContent: 'center' },
  lines: { gap: 2 },
});
