import { PHOTO_TYPE } from './photo';

/** Each stored format's file extension, by which an iPhone picks its decoder, and its type. */
export const MEDIA_TYPES = {
  jpg: PHOTO_TYPE,
  m4a: 'audio/mp4',
  aac: 'audio/aac',
  webm: 'audio/webm',
  ogg: 'audio/ogg',
  wav: 'audio/wav',
};
export type MediaFormat = keyof typeof MEDIA_TYPES;

export interface Media {
  format: MediaFormat;
  content: Buffer;
}
