// What a rider is told of an upload that is past a limit.

import { ApiError } from '../../helpers/errors';

export function photoTooLarge(): ApiError {
  return new ApiError(
    'photo_too_large',
    'A photo can have up to 15 MB and 110 megapixels.'
  );
}

export function voiceTooLong(): ApiError {
  return new ApiError(
    'voice_too_long',
    'A voice note can have up to 2 minutes and 15 MB.'
  );
}
