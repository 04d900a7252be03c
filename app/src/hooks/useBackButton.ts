import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button from the navigator. The last to take it has it. */
export function useBackButton(onPress: () => void, enabled = true) {
  const handle = useEffectEvent(onPress);
  useEffect(() => {
    if (!enabled) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => listener.remove();
  }, [enabled]);
}
