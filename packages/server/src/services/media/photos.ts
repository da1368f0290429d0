// Turns an uploaded picture into an upright JPEG and its thumbnail. Encoding it
// afresh drops all metadata, such as where it was taken.

import { LIMITS } from '@softpedal/shared';
import { fileTypeFromFile } from 'file-type';
import sharp, { type Metadata } from 'sharp';
import type { TaskContext } from '../../context';
import { ApiError } from '../../helpers/errors';
import { writeLooseFiles, type WrittenMedia } from './files';
import { photoTooLarge } from './refusals';

const PHOTO_TYPES = ['jpg', 'png', 'apng', 'webp'];
const FULL_PIXELS = 4096;
const THUMBNAIL_PIXELS = 640;
/** Hundreds of rows are held at once. A phone's panorama is half as wide. */
const MAX_WIDTH = 32_768;
/** For a picture that must be decoded whole: 50 megapixels of ordinary colour. */
const MAX_DECODED_BYTES = 150_000_000;

// Each upload is read once, and the cache would hold its file open.
sharp.cache(false);

function refuseUnreadable(): never {
  throw new ApiError(
    'unsupported_media',
    'A photo must be an undamaged JPEG, PNG or WebP file.'
  );
}

function refuseIfTooLarge(picture: Metadata): void {
  const { width, height, channels, depth, format, isProgressive } = picture;
  if (width * height > LIMITS.photoPixels) throw photoTooLarge();
  if (width > MAX_WIDTH) {
    const message = `A photo can be up to ${MAX_WIDTH} pixels wide.`;
    throw new ApiError('photo_too_large', message);
  }
  const isDecodedWhole = isProgressive || format === 'webp';
  const bytes = width * height * channels * (depth === 'uchar' ? 1 : 2);
  if (isDecodedWhole && bytes > MAX_DECODED_BYTES) {
    throw new ApiError(
      'photo_too_large',
      'This photo is too large for an interlaced, progressive or WebP file. Save it as a plain JPEG.'
    );
  }
}

function toJpeg(source: string | Buffer, longestSide: number): Promise<Buffer> {
  // Some phones' cameras write JPEGs that decode well, with a warning.
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(longestSide, longestSide, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** A task. */
export async function storePhoto(
  context: TaskContext,
  file: string
): Promise<WrittenMedia> {
  const type = await fileTypeFromFile(file).catch(refuseUnreadable);
  if (!type || !PHOTO_TYPES.includes(type.ext)) refuseUnreadable();

  const picture = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  refuseIfTooLarge(picture);

  const full = await toJpeg(file, FULL_PIXELS).catch(refuseUnreadable);
  const thumbnail = await toJpeg(full, THUMBNAIL_PIXELS);
  return writeLooseFiles(context, { extension: 'jpg', full, thumbnail });
}
