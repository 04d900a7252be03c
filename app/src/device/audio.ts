import type { LocalFile } from './parts';

export interface Recording {
  /** Closes the microphone. Call it once. */
  finish: () => Promise<LocalFile>;
}

export interface Playback {
  pause: () => void;
  resume: () => void;
  /** Frees the player. Call it once, also after the clip has ended or failed. */
  close: () => void;
}

export interface PlaybackListener {
  onProgress: (seconds: number) => void;
  onEnd: () => void;
  onError: () => void;
}

export interface Audio {
  /** Asks for the microphone if it has not been asked for yet. */
  record: () => Promise<Recording | 'denied'>;
  play: (uri: string, listener: PlaybackListener) => Playback;
}
