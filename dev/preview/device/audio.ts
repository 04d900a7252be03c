import type { Audio } from '@mitaine/app/src/device/audio';
import { readSettings } from '../phone/settings';

function asDataUrl(content: Blob): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(content);
  return new Promise(resolve => {
    reader.onload = () => resolve(reader.result as string);
  });
}

async function openMicrophone() {
  if (!readSettings().microphoneAllowed) return null;
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    if ((error as DOMException).name === 'NotAllowedError') return null;
    throw error;
  }
}

export const audio: Audio = {
  async record() {
    const microphone = await openMicrophone();
    if (!microphone) return 'denied';
    const recorder = new MediaRecorder(microphone, {
      audioBitsPerSecond: 32_000,
    });
    const recorded = new Promise<Blob>(resolve => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    return {
      async finish() {
        recorder.stop();
        microphone.getTracks().forEach(track => track.stop());
        const clip = await recorded;
        return { uri: await asDataUrl(clip), mimeType: clip.type };
      },
    };
  },

  play(uri, { onProgress, onEnd, onError }) {
    const player = new window.Audio(uri);
    player.ontimeupdate = () => onProgress(player.currentTime);
    player.onended = onEnd;
    player.onerror = onError;
    // `onerror` reports a real failure. This also rejects when a pause comes first.
    const resume = () => void player.play().catch(() => undefined);
    resume();
    return {
      resume,
      pause: () => player.pause(),
      close() {
        player.ontimeupdate = null;
        player.pause();
      },
    };
  },
};
