// What can go wrong with an upload.

export const MEDIA_ERRORS = {
  photo_too_large: 413,
  voice_too_long: 413,
  unsupported_media: 415,
} as const;
