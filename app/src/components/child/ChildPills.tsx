import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { sizes, space } from '../../styles/theme';
import { ChildPill } from './ChildPill';

/** The child picker over the map. With one child there is nothing to pick. */
export function ChildPills() {
  const { t } = useTranslation();
  const { child: chosen, watches, choose } = useChosenChild();
  const strip = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<string, number>>({});
  const chosenStart = chosen && starts[chosen.id];

  // The pill before stays partly in view, to show that the strip scrolls.
  useEffect(() => {
    if (chosenStart)
      strip.current?.scrollTo({ x: Math.max(0, chosenStart - sizes.row) });
  }, [chosenStart]);

  if (watches.length < 2) return null;
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t('common.chooseChild')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {watches.map(child => (
        <ChildPill
          key={child.id}
          role="radio"
          aria-checked={child.id === chosen?.id}
          child={child}
          filled={child.id === chosen?.id}
          onLayout={({ nativeEvent: { layout } }) =>
            setStarts(known => ({ ...known, [child.id]: layout.x }))
          }
          onPress={() => choose(child.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The strip clips, so it reaches past the pills as far as their shadows do.
  strip: { flexGrow: 0, marginVertical: -space.xl },
  pills: { gap: 10, padding: space.xl },
});
