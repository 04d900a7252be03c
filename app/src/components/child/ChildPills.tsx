import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { space } from '../../styles/theme';
import { ChildPill } from './ChildPill';

/** The child picker over the map. With one child there is nothing to pick. */
export function ChildPills() {
  const { t } = useTranslation();
  const { watch: chosen, watches, choose } = useChosenChild();
  if (watches.length < 2) return null;
  return (
    <ScrollView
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
