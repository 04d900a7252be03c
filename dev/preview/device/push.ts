import type { PushGateway, PushMessage } from '@mitaine/app/src/device/push';
import { phoneToken } from '../phone/pushToken';
import { SETTINGS_KEY } from '../phone/protocol';
import { readSettings } from '../phone/settings';
import { onSignal } from '../phone/signals';
import { dialogs } from './dialogs';

const openedBy = new URLSearchParams(location.search).get('push');
let unheardTap: PushMessage | undefined = openedBy
  ? { data: JSON.parse(openedBy), tapped: true }
  : undefined;
let listener: ((message: PushMessage) => void) | undefined;

onSignal('push', message => {
  if (listener) listener(message);
  else if (message.tapped) unheardTap = message;
});

/** As on a phone, whose owner comes back to the app after changing a setting. */
const returnToApp = () => document.dispatchEvent(new Event('visibilitychange'));
addEventListener('storage', ({ key }) => key === SETTINGS_KEY && returnToApp());

/** The page's switches stand for the system's question, and its tray for the phone's. */
export const push: PushGateway = {
  nameChannels: async () => undefined,
  ask: async () => undefined,
  async access() {
    const { notificationsAllowed, sosOverridesSilence } = readSettings();
    return {
      allowed: notificationsAllowed,
      canAsk: false,
      whenSilenced: sosOverridesSilence ? 'rings' : 'off',
    };
  },
  async openSettings() {
    const allows = await dialogs.confirm({
      title: 'Phone settings',
      message:
        'Allow Mitaine’s notifications, and let an SOS override silence?',
      confirmLabel: 'Allow',
      cancelLabel: 'Leave as is',
    });
    if (!allows) return;
    const allowed = { notificationsAllowed: true, sosOverridesSilence: true };
    localStorage.setItem(
      SETTINGS_KEY,
      JSON.stringify({ ...readSettings(), ...allowed }),
    );
  },
  register: async () => ({ token: phoneToken(), platform: 'android' }),
  // The page's tray is the relay's record, which a phone cannot clear.
  clearShown: async () => undefined,
  onToken: () => () => undefined,
  onMessage(handler) {
    listener = handler;
    if (unheardTap) handler(unheardTap);
    unheardTap = undefined;
    return () => (listener = undefined);
  },
};
