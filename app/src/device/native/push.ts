import { PUSH_TONES, type PushTone } from '@mitaine/contract';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PushGateway } from '../push';
import { CHANNELS } from './pushChannels';

type Permissions = Pick<
  PushGateway,
  'nameChannels' | 'access' | 'ask' | 'openSettings'
>;

const SOS_CHANNEL: PushTone = 'sos';

const hasCriticalAlerts = () =>
  Constants.expoConfig?.extra?.criticalAlerts === true;

const ios: Permissions = {
  nameChannels: () => Promise.resolve(),
  async access() {
    const permission = await Notifications.getPermissionsAsync();
    const isMuted = permission.ios?.allowsSound === false;
    const unlessAllowed = hasCriticalAlerts() || isMuted ? 'off' : 'never';
    return {
      allowed: permission.granted,
      canAsk: permission.canAskAgain,
      whenSilenced: permission.ios?.allowsCriticalAlerts
        ? 'rings'
        : unlessAllowed,
    };
  },
  async ask() {
    await Notifications.requestPermissionsAsync({
      ios: {
        allowAlert: true,
        allowSound: true,
        allowCriticalAlerts: hasCriticalAlerts(),
      },
    });
  },
  openSettings: () => Linking.openSettings(),
};

const android: Permissions = {
  async nameChannels(nameOf) {
    for (const tone of PUSH_TONES) {
      const channel = { ...CHANNELS[tone], name: nameOf(tone) };
      await Notifications.setNotificationChannelAsync(tone, channel);
    }
  },
  async access() {
    const { AndroidImportance, PermissionStatus } = Notifications;
    // Unlike `granted`, `status` also covers the app's master switch.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // The channel as its owner left it, which may not be as it was asked for.
    const sos = await Notifications.getNotificationChannelAsync(SOS_CHANNEL);
    const rings =
      sos?.bypassDnd &&
      sos.sound !== null &&
      sos.importance >= AndroidImportance.DEFAULT;
    const isGranted = status === PermissionStatus.GRANTED;
    return {
      allowed: isGranted && sos?.importance !== AndroidImportance.NONE,
      canAsk: !isGranted && canAskAgain,
      whenSilenced: rings ? 'rings' : 'off',
    };
  },
  async ask() {
    await Notifications.requestPermissionsAsync();
  },
  async openSettings() {
    const { granted } = await Notifications.getPermissionsAsync();
    const sos = await Notifications.getNotificationChannelAsync(SOS_CHANNEL);
    if (!granted || !sos) return Linking.openSettings();
    await Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
      {
        key: 'android.provider.extra.APP_PACKAGE',
        value: String(Constants.expoConfig?.android?.package),
      },
      { key: 'android.provider.extra.CHANNEL_ID', value: SOS_CHANNEL },
    ]);
  },
};

// Without a handler, a push that comes while the app is in front is not shown.
Notifications.setNotificationHandler({
  handleNotification: ({ request }) =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      // The Call screen rings by itself, and stops when it is answered.
      shouldPlaySound: request.content.data?.type !== 'call',
      shouldSetBadge: false,
    }),
});

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

export const push: PushGateway = {
  ...{ ios, android }[platform],

  async register() {
    const token = await Notifications.getDevicePushTokenAsync();
    return { token: String(token.data), platform };
  },

  clearShown: Notifications.dismissAllNotificationsAsync,

  onToken(listener) {
    const subscription = Notifications.addPushTokenListener(token =>
      listener(String(token.data)),
    );
    return () => subscription.remove();
  },

  onMessage(handler) {
    function onTap(tap: Notifications.NotificationResponse | null) {
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      handler({ data: tap.notification.request.content.data, tapped: true });
    }
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(onTap),
      Notifications.addNotificationReceivedListener(({ request }) =>
        handler({ data: request.content.data, tapped: false }),
      ),
    ];
    onTap(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
