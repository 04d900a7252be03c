import { PUSH_SOUNDS, SECOND, type PushTone } from '@mitaine/contract';
import { sha256 } from '../crypto/digests';
import type { PushPayload, PushPriority } from './push-gateway';

const TONES: Record<PushTone, { sound?: string; interruption: string }> = {
  sos: { sound: PUSH_SOUNDS.sos, interruption: 'time-sensitive' },
  call: { sound: PUSH_SOUNDS.call, interruption: 'time-sensitive' },
  alert: { sound: 'default', interruption: 'active' },
  notice: { sound: 'default', interruption: 'active' },
  silent: { interruption: 'passive' },
};

/** APNs refuses a collapse id of over 64 bytes. */
const shortened = (key: string) =>
  Buffer.byteLength(key) > 64 ? sha256(key).toString('hex') : key;

function forIos(payload: PushPayload, bundleId: string) {
  const { tone, phone, collapseKey, expiresAt } = payload;
  const { sound, interruption } = TONES[tone];
  const isCritical = tone === 'sos' && phone.ringsWhenSilenced;
  return {
    platform: 1,
    topic: bundleId,
    push_type: 'alert',
    interruption_level: isCritical ? 'critical' : interruption,
    sound: isCritical ? { critical: 1, name: sound, volume: 1 } : sound,
    collapse_id: collapseKey && shortened(collapseKey),
    expiration: Math.ceil(expiresAt / SECOND),
  };
}

/** Never has a `topic`: FCM would broadcast to it. */
function forAndroid(payload: PushPayload, priority: PushPriority, now: Date) {
  const { tone, collapseKey, expiresAt } = payload;
  const lifeS = Math.max(0, Math.ceil((expiresAt - now.getTime()) / SECOND));
  return {
    platform: 2,
    // An open app draws the notification itself, and collapses by this `tag`.
    data: { body: payload.data, tag: collapseKey },
    android: {
      priority,
      ttl: `${lifeS}s`,
      notification: {
        channel_id: tone,
        tag: collapseKey,
        sound: TONES[tone].sound,
      },
    },
  };
}

/** One entry of `notifications` in gorush's `POST /api/push`. */
export function gorushNotification(
  payload: PushPayload,
  priority: PushPriority,
  { bundleId, now }: { bundleId: string; now: Date },
) {
  return {
    notif_id: payload.id,
    tokens: [payload.phone.token],
    title: payload.title,
    message: payload.message,
    priority,
    // Where expo-notifications looks for an app's own data.
    data: { body: payload.data },
    ...(payload.phone.platform === 'ios'
      ? forIos(payload, bundleId)
      : forAndroid(payload, priority, now)),
  };
}
