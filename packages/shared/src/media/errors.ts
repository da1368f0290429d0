// What can go wrong with an upload or a download.

export const MEDIA_ERRORS = {
  photo_too_large: 413,
  voice_too_long: 413,
  unsupported_media: 415,
  bad_range: 416,
} as const;
