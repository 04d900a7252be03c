import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Connection } from './connection';

/** Follows the phone's network, and whether the app is in front. Returns how to stop. */
export function followPhoneState(connection: Connection) {
  // Its own probe would call Google. Only our server's answers count.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
    if (isConnected === false) connection.report(false);
  });
  const appState = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetwork();
    appState.remove();
  };
}

/** Calls back when the network returns or the app comes to the front: a good time to try again. */
export function onWake(listener: () => void) {
  const stops = [onlineManager, focusManager].map(manager =>
    manager.subscribe(awake => awake && listener()),
  );
  return () => stops.forEach(stop => stop());
}
