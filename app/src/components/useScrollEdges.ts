import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { space } from '../styles/theme';

/** No more than this is only the content's padding. */
const SLACK = space.lg;

/** Whether the content goes on above and below the `ScrollView` that is given `listeners`. */
export function useScrollEdges() {
  const measures = useRef({ offset: 0, frame: Infinity, content: 0 });
  const [hasMoreAbove, setHasMoreAbove] = useState(false);
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  function note(changes: Partial<typeof measures.current>) {
    const { offset, frame, content } = Object.assign(measures.current, changes);
    setHasMoreAbove(offset > SLACK);
    setHasMoreBelow(content - frame - offset > SLACK);
  }

  const listeners: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: event => note({ offset: event.nativeEvent.contentOffset.y }),
    onLayout: event => note({ frame: event.nativeEvent.layout.height }),
    onContentSizeChange: (_width, content) => note({ content }),
  };
  return { hasMoreAbove, hasMoreBelow, measures, listeners };
}
