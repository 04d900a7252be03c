import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '../../styles/theme';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { useScrollEdges } from '../useScrollEdges';

/** Of the card's height, so that the line that was cut shows whole. */
const STEP = 0.75;

/** The card over a map. Cut short, it would pass for whole, so a button then leads to the rest. */
export function MapCard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const { hasMoreBelow, measures, listeners } = useScrollEdges();

  function showMore() {
    const { offset, frame } = measures.current;
    scroller.current?.scrollTo({ y: offset + frame * STEP });
  }

  return (
    <Card variant="floating" style={styles.card}>
      <ScrollView
        {...listeners}
        ref={scroller}
        testID="map-card"
        persistentScrollbar
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasMoreBelow && (
        <View style={styles.more}>
          <IconButton
            variant="floating"
            icon="chevron-down"
            label={t('home.more')}
            onPress={showMore}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0 },
  scroller: { flexGrow: 0, borderRadius: radius.panel },
  content: { gap: space.md, padding: space.lg },
  // Over the corner, where it hides the least.
  more: { position: 'absolute', right: -space.sm, bottom: -space.sm },
});
