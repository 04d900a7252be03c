import { SILENCE_MS, type IsoTime, type Silence } from '@mitaine/contract';

/** The long gaps between these times, in order. A last `null` stands for the present. */
export function silencesAmong(
  times: (IsoTime | null)[],
  nowMs: number,
): Silence[] {
  return times.flatMap((to, index) => {
    const from = times[index - 1];
    const toMs = to ? Date.parse(to) : nowMs;
    return from && toMs - Date.parse(from) > SILENCE_MS ? { from, to } : [];
  });
}
