export const media = {
  photoFailed: 'The photo could not be opened. Try again.',
  photosRefused: 'Softpedal may not use the camera or your photos',
};
