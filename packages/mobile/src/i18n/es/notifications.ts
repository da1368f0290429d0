import type { Spanish } from '../languages';

export const notifications: Spanish['notifications'] = {
  channels: {
    sos: 'SOS',
    ride: 'Salidas y recordatorios',
    recording: 'Grabación de la salida',
    club: 'Mensajes y solicitudes',
  },
  off: 'Las notificaciones están desactivadas y puedes perderte mensajes.',
  turnOn: 'Activar',
  rideReminder: 'Hora de salida: {{time}}',
};
