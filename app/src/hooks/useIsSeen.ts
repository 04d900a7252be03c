import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useIsCovered } from '../contexts/CoveredContext';

/** Whether the user has this screen before their eyes, so that what it shows counts as read. */
export function useIsSeen() {
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return !useIsCovered() && isAppInFront;
}
