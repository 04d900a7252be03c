import { PUSH_SOUNDS, type PushTone } from '@mitaine/contract';
import {
  AndroidAudioUsage,
  AndroidImportance,
  type NotificationChannelInput,
} from 'expo-notifications';

/** Android fixes a channel's sound and importance when it is first made: a change needs a new id. */
export const CHANNELS: Record<
  PushTone,
  Omit<NotificationChannelInput, 'name'>
> = {
  sos: {
    importance: AndroidImportance.MAX,
    sound: PUSH_SOUNDS.sos,
    // Alarms have their own volume, which muting the ringer leaves alone.
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern: [0, 800, 300, 800, 300, 800, 300, 800],
  },
  call: {
    importance: AndroidImportance.MAX,
    sound: PUSH_SOUNDS.call,
    audioAttributes: { usage: AndroidAudioUsage.NOTIFICATION_RINGTONE },
    enableVibrate: true,
    vibrationPattern: [0, 1000, 2000, 1000, 2000, 1000],
  },
  alert: { importance: AndroidImportance.HIGH, enableVibrate: true },
  notice: { importance: AndroidImportance.DEFAULT, enableVibrate: true },
  silent: { importance: AndroidImportance.LOW, sound: null },
};
