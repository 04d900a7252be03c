import type { MediaFormat } from './formats';

/** An EBML number tells its own length by the zeros that it starts with. */
const lengthAt = (file: Buffer, at: number) => Math.clz32(file[at] ?? 0) - 23;

function webmEnd(file: Buffer): number {
  let at = 0;
  while (at < file.length) {
    at += lengthAt(file, at);
    const length = lengthAt(file, at);
    const valueBits = 0xff >> length;
    const [first = 0, ...rest] = file.subarray(at, (at += length));
    // An element of unknown size, as a live recorder writes, is read through its children.
    const isOpen =
      (first & valueBits) === valueBits && rest.every(byte => byte === 0xff);
    if (!isOpen) {
      at += rest.reduce((size, byte) => size * 256 + byte, first & valueBits);
    }
  }
  return at;
}

/** Whether a file ends before its own sizes say. In these formats the demuxer just reads what is there. */
export function isCutShort(file: Buffer, format: MediaFormat): boolean {
  if (format === 'wav') return 8 + file.readUInt32LE(4) > file.length;
  return format === 'webm' && webmEnd(file) > file.length;
}
