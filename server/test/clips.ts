import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from 'mediabunny';

/** One frame of silence in each codec. */
const CODECS = {
  aac: {
    frame: [0x01, 0x40, 0x20, 0x07],
    frameSeconds: 1024 / 44_100,
    config: {
      codec: 'mp4a.40.2',
      sampleRate: 44_100,
      description: Uint8Array.of(0x12, 0x08),
    },
  },
  opus: {
    frame: [0xf8, 0xff, 0xfe],
    frameSeconds: 0.02,
    config: { codec: 'opus', sampleRate: 48_000 },
  },
};

async function clip(format, codec, seconds) {
  const { frame, frameSeconds, config } = CODECS[codec];
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();
  for (let at = 0; at < seconds; at += frameSeconds) {
    await source.add(
      new EncodedPacket(Uint8Array.from(frame), 'key', at, frameSeconds),
      { decoderConfig: { ...config, numberOfChannels: 1 } },
    );
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/** AAC in MP4, with its index before the sound or after it: phones write both. */
export const phoneClip = (seconds, { indexFirst = false } = {}) =>
  clip(
    new Mp4OutputFormat({ fastStart: indexFirst && 'in-memory' }),
    'aac',
    seconds,
  );

/** Opus in a WebM that states neither its duration nor its size. */
export const browserClip = seconds =>
  clip(new WebMOutputFormat({ appendOnly: true }), 'opus', seconds);
