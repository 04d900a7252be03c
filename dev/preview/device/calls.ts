import type { CallDevice } from '@mitaine/app/src/device/calls';
import { captureInBrowser } from '../call/capture';
import { playTone, RING_BACK_HZ, RING_HZ } from '../call/tone';
import { VideoView } from '../call/VideoView';
import { readSettings } from '../phone/settings';

const speaker = new Audio();
let stopTone: (() => void) | undefined;

function setTone(frequency?: number) {
  stopTone?.();
  stopTone = frequency ? playTone(frequency) : undefined;
}

/** A computer has no earpiece, so it only plays more softly. */
function setSpeaker(isOn: boolean) {
  speaker.volume = isOn ? 1 : 0.4;
}

export const calls: CallDevice = {
  VideoView,
  async capture(media) {
    const { microphoneAllowed, cameraAllowed } = readSettings();
    if (!microphoneAllowed) throw new Error('The microphone was refused');
    return captureInBrowser(media === 'video' && cameraAllowed, speaker);
  },
  sound: {
    ring: () => setTone(RING_HZ),
    ringBack: () => setTone(RING_BACK_HZ),
    talk(media) {
      setTone();
      setSpeaker(media === 'video');
    },
    setSpeaker,
    stop: () => setTone(),
  },
};
