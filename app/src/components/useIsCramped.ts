import { useWindowDimensions } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';

const LEAST_ROOMY_WIDTH = 280;

/** Whether text is so large for this screen that nothing fits beside it. */
export function useIsCramped(): boolean {
  const { useScale } = useDevice().text;
  return useWindowDimensions().width / useScale() < LEAST_ROOMY_WIDTH;
}
