import { useEffect, useRef, useState } from 'react';
import { useIsCovered } from '../../contexts/CoveredContext';
import { useDevice } from '../../contexts/DeviceContext';
import type { Playback } from '../../device/audio';
import { useStore } from '../../hooks/useStore';
import { Store } from '../../services/store';

/** The phone has one speaker: starting a clip pauses any other. */
const heardClip = new Store<string | null>(null);

export const pauseClips = () => heardClip.set(null);

/** Plays a clip as soon as it has a `uri`, and resumes it where it was paused. */
export function useClipPlayer(clipId: string, uri: string | undefined) {
  const { audio } = useDevice();
  const playback = useRef<Playback>(null);
  const [seconds, setSeconds] = useState(0);
  const [failed, setFailed] = useState(false);
  const playing = useStore(heardClip) === clipId;
  const isCovered = useIsCovered();

  useEffect(() => {
    if (!playing || !uri) return;
    function rewind() {
      playback.current?.close();
      playback.current = null;
      setSeconds(0);
      pauseClips();
    }
    playback.current?.resume();
    playback.current ??= audio.play(uri, {
      onProgress: setSeconds,
      onEnd: rewind,
      onError() {
        rewind();
        setFailed(true);
      },
    });
    return () => playback.current?.pause();
  }, [playing, uri, audio]);

  // When a call or an SOS covers the thread, or the thread is left.
  useEffect(
    () => () => {
      if (heardClip.get() === clipId) pauseClips();
    },
    [clipId, isCovered],
  );
  useEffect(() => () => playback.current?.close(), []);

  function toggle() {
    setFailed(false);
    heardClip.set(playing ? null : clipId);
  }
  return { playing, seconds, failed, toggle };
}
