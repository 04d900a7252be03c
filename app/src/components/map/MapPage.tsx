import { useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import type { MapViewProps } from '../../device/map';
import { colors, radius, sizes, space } from '../../styles/theme';
import { AppBanners } from '../AppBanners';
import { Card } from '../Card';
import { PIN_HEIGHT } from '../child/ChildMarker';
import { useClearance } from '../useClearance';

export type Covered = NonNullable<MapViewProps['covered']>;

interface Props {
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
export function MapPage({ map, header, children }: Props) {
  const clearance = useClearance();
  const [top, measureTop] = useHeight();
  const [opening, measureOpening] = useHeight();
  const [bottom, measureBottom] = useHeight();
  // The camera centres the pin's tip, so in a low opening it must aim lower to show the head.
  const headroom = opening && Math.max(0, 2 * PIN_HEIGHT - opening);

  return (
    <View style={styles.screen}>
      {map({ top: top + headroom, bottom })}
      <View style={styles.top} onLayout={measureTop}>
        {header}
        <AppBanners />
      </View>
      <View
        testID="map-opening"
        style={styles.opening}
        onLayout={measureOpening}
      />
      <View
        style={[styles.foot, { paddingBottom: clearance.bottom }]}
        onLayout={measureBottom}
      >
        <Card variant="floating" style={styles.card}>
          <ScrollView
            persistentScrollbar
            alwaysBounceVertical={false}
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  top: { gap: space.sm, pointerEvents: 'box-none' },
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
  card: { flexShrink: 1, padding: 0 },
  scroller: { flexGrow: 0, borderRadius: radius.panel },
  content: { gap: space.md, padding: space.lg },
});
