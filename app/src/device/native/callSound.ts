import { LIMITS, SECOND, type CallMedia } from '@mitaine/contract';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { CallSound } from '../calls';
import { startCallService, stopCallService } from './callService';

const RING_SECONDS = LIMITS.callRingMs / SECOND;
// The library plays a pattern once, so it is as long as the ringing.
const VIBRATION = [0, ...Array<number>(RING_SECONDS).fill(SECOND)];
/** `assets/sounds/incallmanager_ringback.mp3`. The library's own, on iOS, is the Marimba ringtone. */
const RING_BACK = '_BUNDLE_';

let isSounding = false;

export const isCallSounding = () => isSounding;

function route(media: CallMedia, ringback?: string) {
  isSounding = true;
  InCallManager.start({
    media: media === 'video' ? 'video' : 'audio',
    ringback,
  });
  startCallService(media);
}

function setSpeaker(isOn: boolean) {
  InCallManager.setForceSpeakerphoneOn(isOn);
  if (isOn || Platform.OS !== 'android') return;
  // There, "off" picks the earpiece even over a headset. A route that is absent is ignored.
  for (const headset of ['WIRED_HEADSET', 'BLUETOOTH'])
    void InCallManager.chooseAudioRoute(headset);
}

export const callSound: CallSound = {
  ring() {
    isSounding = true;
    InCallManager.startRingtone(
      '_DEFAULT_',
      VIBRATION,
      'default',
      RING_SECONDS,
    );
  },
  ringBack: media => route(media, RING_BACK),
  talk(media) {
    InCallManager.stopRingback();
    route(media);
  },
  setSpeaker,
  stop() {
    isSounding = false;
    InCallManager.stopRingtone();
    InCallManager.stop();
    stopCallService();
  },
};
