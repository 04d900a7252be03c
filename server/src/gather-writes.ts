import type { Writable } from 'node:stream';

/** What is written in this turn of the event loop leaves in one packet. */
export function gatherWrites(wire: Writable): void {
  if (wire.writableCorked) return;
  wire.cork();
  process.nextTick(() => wire.uncork());
}
