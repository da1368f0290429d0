// Checks that an upload is sound that every phone can play, and short enough.

import { readFile } from 'node:fs/promises';
import { LIMITS, SECOND_MS } from '@softpedal/shared';
import { fileTypeFromBuffer } from 'file-type';
import { parseBuffer } from 'music-metadata';
import type { TaskContext } from '../../context';
import { ApiError } from '../../helpers/errors';
import { writeLooseFiles, type WrittenMedia } from './files';
import { voiceTooLong } from './refusals';
import { blankMpeg4Tags, blankWavTags } from './voiceTags';

const FORMATS = [
  // iOS and Android label the same container differently.
  {
    types: ['m4a', 'mp4'],
    extension: 'm4a',
    mime: 'audio/mp4',
    codec: /AAC/,
    blankTags: blankMpeg4Tags,
  },
  {
    types: ['wav'],
    extension: 'wav',
    mime: 'audio/wav',
    codec: /^PCM$/,
    blankTags: blankWavTags,
  },
];

function refuseUnplayable(): never {
  throw new ApiError(
    'unsupported_media',
    'A voice note must be an undamaged AAC (MPEG-4) or WAV recording.'
  );
}

/** A task. */
export async function storeVoiceNote(
  context: TaskContext,
  file: string
): Promise<WrittenMedia> {
  const full = await readFile(file);
  const type = await fileTypeFromBuffer(full).catch(refuseUnplayable);
  const expected = FORMATS.find(({ types }) => types.includes(type?.ext ?? ''));
  if (!expected) refuseUnplayable();

  // First, since the parser would spend seconds on a file of endless tags.
  try {
    expected.blankTags(full);
  } catch {
    refuseUnplayable();
  }
  const { format } = await parseBuffer(full, expected.mime, {
    duration: true,
    skipCovers: true,
  }).catch(refuseUnplayable);
  const { duration, hasVideo, codec = '' } = format;
  if (!duration || hasVideo || !expected.codec.test(codec)) refuseUnplayable();
  // A recorder that is stopped at the limit overruns by part of a second.
  if (Math.floor(duration) > LIMITS.voiceSeconds) throw voiceTooLong();

  const durationMs = Math.round(duration * SECOND_MS);
  const { extension } = expected;
  return writeLooseFiles(context, { extension, full, durationMs });
}
