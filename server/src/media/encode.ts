import sharp, { type Sharp } from 'sharp';
import { imageLimits, mediaErrors } from '@shopbell/shared/api/media';
import { AppError } from '../common/app-error';
import type { ImageEntity } from './entities/image.entity';

export type EncodedImage = Pick<ImageEntity, 'bytes' | 'contentType'>;

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const FEWEST_BYTES_FOR_GOOGLE = 10_240;

function refuseUnreadable(cause?: unknown): never {
  throw new AppError(mediaErrors.not_a_photo, { cause });
}

/** Only the pixels, upright and scaled down: where and with what a photo was taken stays behind. */
async function decode(file: Buffer): Promise<Sharp> {
  if (file.length === 0) refuseUnreadable();
  const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseUnreadable);
  if (!PHOTO_FORMATS.includes(format)) refuseUnreadable();
  if (width * height > imageLimits.megapixels * 1e6)
    throw new AppError(mediaErrors.image_too_large);
  return image.resize(imageLimits.longestSide, imageLimits.longestSide, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

export async function encodePhoto(file: Buffer): Promise<EncodedImage> {
  const { data, info } = await (
    await decode(file)
  )
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  if (Math.min(info.width, info.height) < imageLimits.shortestSide)
    throw new AppError(mediaErrors.image_too_small);
  // A plain picture can compress to less than Google takes. Decoders ignore zeros after its end.
  const bytes = Buffer.concat([data], Math.max(data.length, FEWEST_BYTES_FOR_GOOGLE));
  return { bytes, contentType: 'image/jpeg' };
}

export async function encodeArtwork(file: Buffer): Promise<EncodedImage> {
  const image = await decode(file);
  const format = (await image.metadata()).hasAlpha ? 'png' : 'jpeg';
  const bytes = await image.toFormat(format).toBuffer().catch(refuseUnreadable);
  return { bytes, contentType: `image/${format}` };
}
