import type { CallMedia } from '@mitaine/contract';
import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { i18n } from '../../locales';
import { colors } from '../../styles/theme';

let endCall: (() => void) | undefined;

/**
 * On Android, keeps the microphone open and timers running while the phone is
 * locked or another app is in front. iOS does so by the `audio` background mode.
 */
export function startCallService(media: CallMedia) {
  if (Platform.OS !== 'android' || endCall) return;
  const ended = new Promise<void>(resolve => (endCall = resolve));

  // Android kills an app that starts such a service from behind.
  function startIfInFront() {
    if (AppState.currentState !== 'active') return;
    waiting.remove();
    // The service stops when its task ends. `stop` could come before it has started, which is fatal too.
    BackgroundService.start(() => ended, {
      taskName: 'call',
      taskTitle: i18n.t(`calls.kind.${media}`),
      taskDesc: i18n.t('calls.return'),
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: colors.primary,
      foregroundServiceType: ['microphone'],
      // Without it, the call still works in front.
    }).catch(() => undefined);
  }
  const waiting = AppState.addEventListener('change', startIfInFront);
  void ended.then(() => waiting.remove());
  startIfInFront();
}

export function stopCallService() {
  endCall?.();
  endCall = undefined;
}
