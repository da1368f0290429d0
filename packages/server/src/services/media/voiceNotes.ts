// Checks that an upload is sound that every phone can play, and short enough.

import { readFile } from 'node:fs/promises';
import { LIMITS, SECOND_MS } from '@softpedal/shared';
import { fileTypeFromBuffer } from 'file-type';
import { parseBuffer } from 'music-metadata';
import { ApiError } from '../../helpers/errors';
import type { PreparedMedia } from './files';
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

export function voiceTooLong(): ApiError {
  return new ApiError(
    'voice_too_long',
    'A voice note can have up to 2 minutes and 15 MB.'
  );
}

function refuseUnplayable(): never {
  throw new ApiError(
    'unsupported_media',
    'A voice note must be an undamaged AAC (MPEG-4) or WAV recording.'
  );
}

export async function prepareVoiceNote(file: string): Promise<PreparedMedia> {
  const full = await readFile(file);
  const type = await fileTypeFromBuffer(full).catch(refuseUnplayable);
  const expected = FORMATS.find(({ types }) => types.includes(type?.ext ?? ''));
  if (!expected) refuseUnplayable();

  const { format } = await parseBuffer(full, expected.mime, {
    duration: true,
    skipCovers: true,
  }).catch(refuseUnplayable);
  const { duration, hasVideo, codec = '' } = format;
  if (!duration || hasVideo || !expected.codec.test(codec)) refuseUnplayable();
  // A recorder that is stopped at the limit overruns by part of a second.
  if (Math.floor(duration) > LIMITS.voiceSeconds) throw voiceTooLong();

  try {
    expected.blankTags(full);
  } catch {
    refuseUnplayable();
  }
  const durationMs = Math.round(duration * SECOND_MS);
  return { extension: expected.extension, full, durationMs };
}
