import { LIMITS, SECOND } from '@mitaine/contract';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { Refusal } from '../http/refusal';
import { SingleFile } from '../jobs/single-file';

// sharp reads many more formats, SVG among them, which no camera writes.
const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export const PHOTO_TYPE = 'image/jpeg';

// No photo is decoded twice, so sharp's cache would only hold memory.
sharp.cache(false);

/** Photos share Node's four threads with passwords, and with looking up the push relay's address. */
const decoding = new SingleFile(5 * SECOND);

/** A JPEG of the upload: upright, at most `maxSide` pixels a side, and without its EXIF. */
export async function cleanPhoto(
  upload: Buffer,
  maxSide: number,
): Promise<Buffer> {
  try {
    const type = await fileTypeFromBuffer(upload);
    if (!type || !ACCEPTED_TYPES.includes(type.mime)) {
      throw new Refusal('not_a_photo');
    }
    const photo = sharp(upload, { limitInputPixels: false, failOn: 'error' });
    const { width, height } = await photo.metadata();
    if (width * height > LIMITS.photoPixels) throw new Refusal('too_large');
    return await decoding.run(() =>
      photo
        .autoOrient()
        .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: '#FFFFFF' })
        .jpeg({ quality: 82 })
        .toBuffer(),
    );
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('not_a_photo');
  }
}
