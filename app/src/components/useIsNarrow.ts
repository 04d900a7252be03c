import { useWindowDimensions } from 'react-native';
import { useIsCramped } from './useIsCramped';

const LEAST_USUAL_WIDTH = 360;

/** Whether a line holds fewer words than most: on the smallest phones, or in large text. */
export function useIsNarrow(): boolean {
  const isCramped = useIsCramped();
  return useWindowDimensions().width < LEAST_USUAL_WIDTH || isCramped;
}
