export const media = {
  photo: 'Photo',
  photoFailed: 'The photo could not be opened. Try again.',
  photoNeedsSignal: 'This photo will load when you are back online.',
  photoOf: 'Photo {{number}} of {{total}}',
  photosRefused: 'Softpedal may not use the camera or your photos',
};
