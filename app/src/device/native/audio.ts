import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { Audio } from '../audio';
import { isCallSounding } from './callSound';
import { keepForUpload } from './files';

const { ios, android, ...aac } = RecordingPresets.HIGH_QUALITY;

/** A minute of it takes about 360 kB. The native recorder takes its platform's options flat. */
const SPEECH = {
  ...aac,
  ...(Platform.OS === 'ios' ? ios : android),
  numberOfChannels: 1,
  bitRate: 48_000,
};

const PLAYER = {
  updateInterval: 100,
  // Otherwise iOS closes the app's audio session just after a pause, and with it
  // the recording or the ringing for which the clip was paused.
  keepAudioSessionActive: true,
};

/** While recording is allowed, an iPhone may play through its earpiece. */
async function allowRecording(allowsRecording: boolean) {
  // The app has one audio mode, and changing it would cut a call's microphone.
  if (isCallSounding()) return;
  await setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** Needs no permission: a recorder that is never prepared opens nothing. */
export function listMicrophones() {
  const recorder = new AudioModule.AudioRecorder(SPEECH);
  const microphones = recorder.getAvailableInputs();
  recorder.release();
  return microphones;
}

export const audio: Audio = {
  async record() {
    if (isCallSounding()) throw new Error('A call has the microphone.');
    if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
    await allowRecording(true);
    const recorder = new AudioModule.AudioRecorder(SPEECH);
    await recorder.prepareToRecordAsync();
    recorder.record();
    const { uri } = recorder;
    return {
      async finish() {
        await recorder.stop().finally(() => recorder.release());
        await allowRecording(false);
        if (!uri) throw new Error('The recorder made no file.');
        return keepForUpload(uri, 'audio/mp4');
      },
    };
  },

  play(uri, { onProgress, onEnd, onError }) {
    const player = createAudioPlayer({ uri }, PLAYER);
    const updates = player.addListener('playbackStatusUpdate', status => {
      if (status.error) onError();
      else if (status.didJustFinish) onEnd();
      else onProgress(status.currentTime);
    });
    // Each step waits for the audio mode, and they keep their order.
    const ready = allowRecording(false).catch(onError);
    const resume = () => void ready.then(() => player.play()).catch(onError);
    resume();
    return {
      resume,
      pause: () => void ready.then(() => player.pause()),
      close() {
        updates.remove();
        void ready.then(() => player.release());
      },
    };
  },
};
