import { useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { colors, space } from '../styles/theme';

/** No more than this is only the content's padding. */
const SLACK = space.lg;

interface Props extends Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'children'
> {
  /** Something is pinned under it, which could pass for the end of the page. */
  aboveFooter?: boolean;
}

/** Draws a line at an edge behind which its content goes on. */
export function EdgedScrollView({ aboveFooter, ...scroll }: Props) {
  const measures = useRef({ offset: 0, frame: Infinity, content: 0 });
  const [hasMoreAbove, setHasMoreAbove] = useState(false);
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  function note(changes: Partial<typeof measures.current>) {
    const { offset, frame, content } = Object.assign(measures.current, changes);
    setHasMoreAbove(offset > SLACK);
    setHasMoreBelow(!!aboveFooter && content - frame - offset > SLACK);
  }

  return (
    <>
      <View style={[styles.edge, hasMoreAbove && styles.drawn]} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => note({ offset: event.nativeEvent.contentOffset.y })}
        onLayout={event => note({ frame: event.nativeEvent.layout.height })}
        onContentSizeChange={(_width, content) => note({ content })}
        {...scroll}
      />
      <View style={[styles.edge, hasMoreBelow && styles.drawn]} />
    </>
  );
}

const styles = StyleSheet.create({
  edge: { height: StyleSheet.hairlineWidth },
  drawn: { backgroundColor: colors.outline },
});
