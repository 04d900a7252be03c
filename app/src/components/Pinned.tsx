import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type ScrollViewProps,
} from 'react-native';

const MOST_OF_SCREEN = 0.36;

/** Stays on screen while the rest scrolls. If large text outgrows its share, it scrolls too. */
export function Pinned({ style, ...scroll }: ScrollViewProps) {
  const maxHeight = useWindowDimensions().height * MOST_OF_SCREEN;
  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.snug, { maxHeight }, style]}
      {...scroll}
    />
  );
}

const styles = StyleSheet.create({ snug: { flexGrow: 0, flexShrink: 0 } });
