import type { Dutch } from '../languages';

export const media: Dutch['media'] = {
  photo: 'Foto',
  photoFailed: 'De foto kon niet worden geopend. Probeer het opnieuw.',
  photoNeedsSignal: 'Deze foto wordt geladen zodra je weer online bent.',
  photoOf: 'Foto {{number}} van {{total}}',
  photosRefused: 'Softpedal mag de camera of je foto’s niet gebruiken',
};
