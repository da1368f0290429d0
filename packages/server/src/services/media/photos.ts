// Turns an uploaded picture into an upright JPEG and its thumbnail. Encoding it
// afresh drops all metadata, such as where it was taken.

import { LIMITS } from '@softpedal/shared';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import type { TaskContext } from '../../context';
import { ApiError } from '../../helpers/errors';
import { writeLooseFiles, type WrittenMedia } from './files';
import { photoTooLarge } from './refusals';

const PHOTO_TYPES = ['jpg', 'png', 'apng', 'webp'];
const FULL_PIXELS = 4096;
const THUMBNAIL_PIXELS = 640;

// Each upload is read once, and the cache would hold its file open.
sharp.cache(false);

function refuseUnreadable(): never {
  throw new ApiError(
    'unsupported_media',
    'A photo must be an undamaged JPEG, PNG or WebP file.'
  );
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

  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (width * height > LIMITS.photoPixels) throw photoTooLarge();

  const full = await toJpeg(file, FULL_PIXELS).catch(refuseUnreadable);
  const thumbnail = await toJpeg(full, THUMBNAIL_PIXELS);
  return writeLooseFiles(context, { extension: 'jpg', full, thumbnail });
}
