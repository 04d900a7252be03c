import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { colors } from '../styles/theme';
import { useScrollEdges } from './useScrollEdges';

interface Props extends Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'children'
> {
  /** Something is pinned under it, which could pass for the end of the page. */
  aboveFooter?: boolean;
}

/** Draws a line at an edge behind which its content goes on. */
export function EdgedScrollView({ aboveFooter, ...scroll }: Props) {
  const { hasMoreAbove, hasMoreBelow, listeners } = useScrollEdges();
  return (
    <>
      <View style={[styles.edge, hasMoreAbove && styles.drawn]} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...listeners}
        {...scroll}
      />
      <View
        style={[styles.edge, aboveFooter && hasMoreBelow && styles.drawn]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  edge: { height: StyleSheet.hairlineWidth },
  drawn: { backgroundColor: colors.outline },
});
