import { LIMITS, SECOND } from '@mitaine/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useIsCovered } from '../../contexts/CoveredContext';
import { useDevice } from '../../contexts/DeviceContext';
import type { Recording } from '../../device/audio';
import type { LocalFile } from '../../device/parts';
import { pauseClips } from './useClipPlayer';

const TICK_MS = 200;

type Stage = 'idle' | 'opening' | 'recording' | 'ready' | 'denied' | 'failed';

interface Take {
  recording: Recording;
  startedAt: number;
  /** Set once the microphone is closed. */
  file?: Promise<LocalFile>;
}

const fileOf = (take: Take) => (take.file ??= take.recording.finish());

/** Records one clip at a time. At the limit, or when the user looks away, it stops and keeps the clip. */
export function useRecorder(
  deliver: (file: LocalFile, durationS: number) => Promise<boolean>,
) {
  const { audio, files } = useDevice();
  const isCovered = useIsCovered();
  const current = useRef<Take>(null);
  const isLeft = useRef(false);
  const [stage, setStage] = useState<Stage>('idle');
  const [seconds, setSeconds] = useState(0);

  function release() {
    const take = current.current;
    current.current = null;
    setStage('idle');
    return take;
  }

  function cancel() {
    const take = release();
    if (take) fileOf(take).then(files.discard, () => undefined);
  }

  async function start() {
    if (stage === 'opening') return;
    setStage('opening');
    pauseClips();
    const recording = await audio.record().catch(() => 'failed' as const);
    if (typeof recording === 'string') return setStage(recording);
    current.current = { recording, startedAt: Date.now() };
    if (isLeft.current) return cancel();
    setSeconds(0);
    setStage('recording');
  }

  async function send() {
    const take = release();
    if (!take) return;
    const file = await fileOf(take).catch(() => setStage('failed'));
    if (!file || (await deliver(file, Math.max(1, Math.round(seconds)))))
      return;
    current.current = take;
    setStage('ready');
  }

  useEffect(() => {
    const take = current.current;
    if (stage !== 'recording' || !take) return;
    const stop = () => {
      setStage('ready');
      fileOf(take).catch(() => setStage('failed'));
    };
    const timer = setInterval(() => {
      const elapsed = (Date.now() - take.startedAt) / SECOND;
      setSeconds(Math.min(elapsed, LIMITS.voiceSeconds));
      if (isCovered || elapsed >= LIMITS.voiceSeconds) stop();
    }, TICK_MS);
    const appState = AppState.addEventListener('change', state => {
      if (state === 'background') stop();
    });
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [stage, isCovered]);

  const onLeft = useEffectEvent(cancel);
  useEffect(() => {
    isLeft.current = false;
    return () => {
      isLeft.current = true;
      onLeft();
    };
  }, []);

  return { stage, seconds, start, cancel, send };
}
