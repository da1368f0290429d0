import type { French } from '../languages';

export const media: French['media'] = {
  photo: 'Photo',
  photoFailed: 'Impossible d’ouvrir la photo. Réessayez.',
  photoNeedsSignal: 'Cette photo se chargera au retour du réseau.',
  photoOf: 'Photo {{number}} sur {{total}}',
  photosRefused: 'Softpedal n’a pas accès à l’appareil photo ou à vos photos',
};
