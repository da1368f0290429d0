import type { Spanish } from '../languages';

export const media: Spanish['media'] = {
  photo: 'Foto',
  photoFailed: 'No se ha podido abrir la foto. Inténtalo de nuevo.',
  photoNeedsSignal: 'Esta foto se cargará cuando vuelvas a tener conexión.',
  photoOf: 'Foto {{number}} de {{total}}',
  photosRefused: 'Softpedal no tiene permiso para usar la cámara o tus fotos',
};
