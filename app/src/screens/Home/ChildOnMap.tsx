import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Pinned } from '../../components/AppText';
import { useClearance } from '../../components/useClearance';
import type { Child } from '../../hooks/useWatches';
import { useWatchNow } from '../../hooks/useWatchNow';
import { colors, sizes, space } from '../../styles/theme';
import { ChildCard } from './ChildCard';
import { HomeBanners } from './HomeBanners';
import { HomeMap } from './HomeMap';
import { NoPosition } from './NoPosition';
import { SetUpCard } from './SetUpCard';
import { TopBar } from './TopBar';

/** Lays Home out: the map, what floats at its top, and the cards at its foot. */
export function ChildOnMap({ child }: { child: Child }) {
  const clearance = useClearance();
  const watch = useWatchNow(child);
  const [topHeight, setTopHeight] = useState(0);
  const [cardsHeight, setCardsHeight] = useState(0);
  const [tiles, setTiles] = useState<'loaded' | 'failed'>();
  const cardsBottom = clearance.bottom - space.md;
  const covered = { top: topHeight, bottom: cardsBottom + cardsHeight };

  return (
    <View style={styles.screen}>
      {watch.position ? (
        <HomeMap
          child={child}
          position={watch.position}
          fresh={watch.fresh}
          covered={covered}
          onTiles={setTiles}
        />
      ) : (
        <NoPosition child={child} covered={covered} />
      )}
      <View
        style={[styles.top, { paddingTop: clearance.top }]}
        onLayout={event => setTopHeight(event.nativeEvent.layout.height)}
      >
        <TopBar familyId={child.familyId} />
        <HomeBanners unmapped={tiles === 'failed' ? watch.position : null} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.foot, { marginBottom: cardsBottom }]}
        contentContainerStyle={styles.cards}
        onLayout={event => setCardsHeight(event.nativeEvent.layout.height)}
      >
        <ChildCard key={child.id} child={child} watch={watch} />
        <Pinned>
          <SetUpCard child={child} />
        </Pinned>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: colors.page,
  },
  top: { gap: space.md, pointerEvents: 'box-none' },
  // With large text the cards scroll, and the map keeps its share.
  foot: { flexGrow: 0, maxHeight: '50%' },
  cards: {
    gap: space.md,
    paddingHorizontal: sizes.floatingMargin,
    paddingVertical: space.md,
  },
});
