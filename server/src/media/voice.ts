import { LIMITS } from '@mitaine/contract';
import {
  ADTS,
  BufferSource,
  EncodedPacketSink,
  Input,
  Logging,
  LogLevel,
  MP4,
  OGG,
  WAVE,
  WEBM,
  type InputAudioTrack,
  type InputFormat,
} from 'mediabunny';
import { Refusal } from '../http/refusal';
import { isCutShort } from './cut-short';
import type { MediaFormat } from './formats';

const FORMATS = new Map<InputFormat, MediaFormat>([
  [MP4, 'm4a'],
  [ADTS, 'aac'],
  [WEBM, 'webm'],
  [OGG, 'ogg'],
  [WAVE, 'wav'],
]);

// It would print what it finds odd in a stranger's file.
Logging.level = LogLevel.Silent;

/** A recorder stops a little late, and its codec pads the last frame. */
const OVERRUN_S = 1.25;
const PADDING_S = 0.25;
/** Opus's shortest frames make 400 a second. */
const MAX_PACKETS = 400 * (LIMITS.voiceSeconds + OVERRUN_S);

/** Reads every packet: a browser's recording states no duration, and any header can lie. */
async function soundSeconds(track: InputAudioTrack): Promise<number> {
  let seconds = 0;
  let packets = 0;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    seconds = Math.max(seconds, packet.timestamp + packet.duration);
    if (seconds > LIMITS.voiceSeconds + OVERRUN_S || ++packets > MAX_PACKETS) {
      throw new Refusal('clip_too_long');
    }
  }
  return seconds;
}

/** What a voice clip is and how long it lasts, judged by its content alone. */
export async function measureClip(
  upload: Buffer,
): Promise<{ format: MediaFormat; durationS: number }> {
  if (upload.length > LIMITS.voiceBytes) throw new Refusal('too_large');
  const input = new Input({
    source: new BufferSource(upload),
    formats: [...FORMATS.keys()],
  });
  try {
    const format = FORMATS.get(await input.getFormat());
    const [track, ...others] = await input.getTracks();
    const isSound = track?.isAudioTrack() && others.length === 0;
    if (!format || !isSound || !(await track.getCodec())) {
      throw new Refusal('not_a_clip');
    }
    const seconds = await soundSeconds(track);
    const stated = (await input.getDurationFromMetadata()) ?? 0;
    const isWhole =
      stated <= seconds + PADDING_S && !isCutShort(upload, format);
    if (!(seconds > 0 && isWhole)) throw new Refusal('not_a_clip');
    const rounded = Math.max(1, Math.round(seconds));
    return { format, durationS: Math.min(rounded, LIMITS.voiceSeconds) };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('not_a_clip');
  } finally {
    input.dispose();
  }
}
