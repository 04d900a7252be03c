import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/**
 * Whether a call or another screen, such as an SOS, covers this screen.
 * What floats over screens, or makes sound, gives way to it.
 */
export function useIsCovered() {
  const isOnTop = useIsFocused();
  return use(CoveredContext) || !isOnTop;
}
