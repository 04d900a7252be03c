import { LIMITS, SECOND } from '@mitaine/contract';

export const RING_HZ = 880;
export const RING_BACK_HZ = 440;

/** Beeps for one second in three, for as long as a call can ring. Returns how to stop. */
export function playTone(frequency: number) {
  const context = new AudioContext();
  const tone = new OscillatorNode(context, { frequency });
  const level = new GainNode(context, { gain: 0 });
  for (let second = 0; second < LIMITS.callRingMs / SECOND; second += 3) {
    level.gain.setValueAtTime(0.04, second).setValueAtTime(0, second + 1);
  }
  tone.connect(level).connect(context.destination);
  tone.start();
  return () => void context.close();
}
