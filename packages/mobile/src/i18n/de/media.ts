import type { German } from '../languages';

export const media: German['media'] = {
  photo: 'Foto',
  photoFailed: 'Das Foto ließ sich nicht öffnen. Versuch es noch einmal.',
  photoNeedsSignal: 'Dieses Foto lädt, sobald du wieder online bist.',
  photoOf: 'Foto {{number}} von {{total}}',
  photosRefused: 'Softpedal darf die Kamera oder deine Fotos nicht verwenden',
};
