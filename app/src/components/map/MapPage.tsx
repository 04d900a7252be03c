import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { MapViewProps } from '../../device/map';
import type { ChildFace } from '../../hooks/useWatches';
import { colors, sizes, space } from '../../styles/theme';
import { AppBanners } from '../AppBanners';
import { PIN_HEIGHT } from '../child/ChildMarker';
import { useClearance } from '../useClearance';
import { Wash } from '../Wash';
import { MapCard } from './MapCard';
import { NoPosition } from './NoPosition';

export type Covered = NonNullable<MapViewProps['covered']>;

interface Props {
  child: ChildFace;
  /** Gives nothing while there is no position. */
  map: (covered: Covered) => ReactNode;
  /** It keeps itself clear of the status bar. */
  header: ReactNode;
  children: ReactNode;
}

function useHeight() {
  const [height, setHeight] = useState(0);
  const measure = (event: LayoutChangeEvent) =>
    setHeight(event.nativeEvent.layout.height);
  return [height, measure] as const;
}

/** A full-screen map under a header and a card. The card scrolls before it would hide the pin. */
export function MapPage({ child, map, header, children }: Props) {
  const clearance = useClearance();
  const [top, measureTop] = useHeight();
  const [opening, measureOpening] = useHeight();
  const [bottom, measureBottom] = useHeight();
  // The camera centres the pin's tip, so in a low opening it must aim lower to show the head.
  const headroom = opening && Math.max(0, 2 * PIN_HEIGHT - opening);
  const drawn = map({ top: top + headroom, bottom });

  return (
    <View style={styles.screen}>
      {drawn ?? <Wash />}
      <View style={styles.top} onLayout={measureTop}>
        {header}
        <AppBanners />
      </View>
      <View
        testID="map-opening"
        style={styles.opening}
        onLayout={measureOpening}
      >
        {!drawn && <NoPosition child={child} />}
      </View>
      <View
        testID="map-foot"
        style={[styles.foot, { paddingBottom: clearance.bottom }]}
        onLayout={measureBottom}
      >
        <MapCard>{children}</MapCard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  top: { zIndex: 1, gap: space.sm, pointerEvents: 'box-none' },
  opening: {
    flexGrow: 1,
    minHeight: PIN_HEIGHT + space.xxl,
    pointerEvents: 'none',
  },
  foot: {
    flexShrink: 1,
    paddingTop: space.sm,
    paddingHorizontal: sizes.floatingMargin,
    pointerEvents: 'box-none',
  },
});
