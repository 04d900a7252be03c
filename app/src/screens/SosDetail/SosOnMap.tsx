import { SECOND } from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppBanners } from '../../components/AppBanners';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { useClearance } from '../../components/useClearance';
import { useNow } from '../../hooks/useNow';
import { useSightings } from '../../hooks/useSos';
import { useLastPosition, type ChildFace } from '../../hooks/useWatches';
import type { KnownAlert } from '../../services/api/alerts';
import { colors, sizes, space } from '../../styles/theme';
import { EmergencyServices } from './EmergencyServices';
import { SosActions } from './SosActions';
import { SosHeader } from './SosHeader';
import { SosMap } from './SosMap';
import { SosPlace } from './SosPlace';
import { Pinned } from '../../components/AppText';
import { useIsCramped } from '../../components/useIsCramped';

/** Lays SOS detail out: the map, the red header over it, and the card at its foot. */
export function SosOnMap({
  sos,
  child,
}: {
  sos: KnownAlert;
  child: ChildFace;
}) {
  const { t } = useTranslation();
  const clearance = useClearance();
  const now = useNow(SECOND);
  const lastPosition = useLastPosition(child);
  const sightings = useSightings(sos, lastPosition, now);
  const latest = sightings.at(-1);
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const [tiles, setTiles] = useState<'loaded' | 'failed'>();
  // In large text, the place would push Call and Acknowledge off the screen.
  const actionsLead = useIsCramped();
  const actions = <SosActions sos={sos} now={now} />;

  return (
    <View style={styles.screen}>
      {latest && (
        <SosMap
          child={child}
          origin={sos.lastKnown ? null : sos.position}
          sightings={sightings}
          latest={latest}
          now={now}
          covered={{ top, bottom }}
          onTiles={setTiles}
        />
      )}
      <View
        style={styles.top}
        onLayout={event => setTop(event.nativeEvent.layout.height)}
      >
        <SosHeader sos={sos} now={now} />
        <AppBanners />
        {tiles === 'failed' && (
          <Banner tone="warning" message={t('sos.tilesFailed')} />
        )}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={latest && styles.foot}
        contentContainerStyle={[
          styles.card,
          { paddingBottom: clearance.bottom },
        ]}
        onLayout={event => setBottom(event.nativeEvent.layout.height)}
      >
        <Pinned>
          <Card variant="floating">
            {actionsLead && actions}
            <SosPlace sos={sos} latest={latest} now={now} />
            {!actionsLead && actions}
            <EmergencyServices name={sos.childName} latest={latest} now={now} />
          </Card>
        </Pinned>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  top: { gap: space.sm, pointerEvents: 'box-none' },
  // With large text the card scrolls, and the map keeps its share.
  foot: { flexGrow: 0, marginTop: 'auto', maxHeight: '58%' },
  card: { paddingHorizontal: sizes.floatingMargin, paddingTop: space.md },
});
