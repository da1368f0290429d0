import type { Spanish } from '../languages';

export const notifications: Spanish['notifications'] = {
  groupHandedOver: 'Este grupo ahora es tuyo.',
  followRequest: 'Quiere seguirte. Tú eliges qué ve.',
  sos: {
    title: 'SOS de {{riderName}}',
    body: 'Necesita ayuda en «{{rideTitle}}». Abre el mapa en directo.',
  },
  sosCleared: {
    title: '{{riderName}} está bien',
    body: 'Ha terminado su SOS en «{{rideTitle}}».',
  },
  sosOffRide: {
    title: '{{riderName}} ya no está en la salida',
    body: 'Su SOS en «{{rideTitle}}» sigue activo, pero ya no puedes ver dónde está.',
  },
  attachment: {
    photo: 'Foto',
    voice: 'Mensaje de voz',
    location: 'Ubicación',
    rideInvite: 'Invitación a una salida',
  },
  unnamedRider: 'Alguien',
};
