// Photos and voice notes as files on the phone: the rider's own from the moment
// they are taken, and other riders' once they have been downloaded.

import type { MediaKind } from '@softpedal/shared';
import type { Files } from '../device/files';
import type { ApiParts } from './transport/baseQuery';

export type MediaVariant = MediaKind | 'thumbnail';

// iOS picks its image and audio decoders by a file's ending.
const ENDINGS = { photo: '.jpg', thumbnail: '.small.jpg', voice: '.m4a' };

const downloads = new Map<string, Promise<void>>();

/** `path` is the media's path on the server, such as `/media/ID`. */
export function mediaFileName(path: string, variant: MediaVariant): string {
  return path.slice(1) + ENDINGS[variant];
}

export async function removeMediaFiles(
  files: Files,
  paths: string[]
): Promise<void> {
  const variants = Object.keys(ENDINGS) as MediaVariant[];
  const names = paths.flatMap(path =>
    variants.map(variant => mediaFileName(path, variant))
  );
  await Promise.all(names.map(name => files.remove(name)));
}

export async function mediaUri(
  { http, files }: Pick<ApiParts, 'files' | 'http'>,
  path: string,
  variant: MediaVariant
): Promise<string> {
  const name = mediaFileName(path, variant);
  const candidates =
    variant === 'thumbnail' ? [name, mediaFileName(path, 'photo')] : [name];
  for (const candidate of candidates) {
    if (await files.sizeBytes(candidate)) return files.uri(candidate);
  }

  // A list can show one rider's photo many times at once.
  const download =
    downloads.get(name) ??
    http
      .download(variant === 'thumbnail' ? `${path}?size=thumbnail` : path, name)
      .finally(() => downloads.delete(name));
  downloads.set(name, download);
  await download;
  return files.uri(name);
}
