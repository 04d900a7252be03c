import { MEDIA_FIELD, type Message, type MessageDto } from '@mitaine/contract';
import sharp from 'sharp';
import { Refusal } from '../http/refusal';
import type { Media } from '../media/formats';
import { cleanPhoto } from '../media/photo';
import { measureClip } from '../media/voice';

const PHOTO_SIDE = 1600;

type Details = 'body' | 'durationS' | 'width' | 'height' | 'callMedia';

/** What a message says, ready to be stored. */
export interface Content
  extends Pick<Message, 'id' | 'kind'>, Partial<Pick<Message, Details>> {
  media?: Media;
}

export async function contentOf(
  { id, kind, body }: MessageDto,
  upload?: Buffer,
): Promise<Content> {
  if (kind === 'text') {
    if (!upload) return { id, kind, body };
    throw new Refusal('invalid_input', { [MEDIA_FIELD]: 'unknown_field' });
  }
  if (!upload) {
    throw new Refusal('invalid_input', { [MEDIA_FIELD]: 'required' });
  }
  if (kind === 'voice') {
    const { format, durationS } = await measureClip(upload);
    return { id, kind, durationS, media: { format, content: upload } };
  }
  const content = await cleanPhoto(upload, PHOTO_SIDE);
  const { width, height } = await sharp(content).metadata();
  return { id, kind, width, height, media: { format: 'jpg', content } };
}
