import { Text, useWindowDimensions } from 'react-native';
import type { SizedText } from '../text';

export const text: SizedText = {
  Text,
  useScale: () => useWindowDimensions().fontScale,
};
