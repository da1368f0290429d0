import type { German } from '../languages';

export const notifications: German['notifications'] = {
  groupHandedOver: 'Diese Gruppe gehört jetzt dir.',
  followRequest: 'Möchte dir folgen. Du bestimmst, was die Person sieht.',
  sos: {
    title: 'SOS von {{riderName}}',
    body: 'Braucht Hilfe auf der Fahrt „{{rideTitle}}“. Öffne die Live-Karte.',
  },
  sosCleared: {
    title: '{{riderName}} ist wohlauf',
    body: 'Hat auf der Fahrt „{{rideTitle}}“ Entwarnung gegeben.',
  },
  sosOffRide: {
    title: '{{riderName}} ist nicht mehr bei der Fahrt dabei',
    body: 'Das SOS auf der Fahrt „{{rideTitle}}“ gilt weiter, aber du siehst den Standort nicht mehr.',
  },
  attachment: {
    photo: 'Foto',
    voice: 'Sprachnachricht',
    location: 'Standort',
    rideInvite: 'Einladung zur Fahrt',
  },
  unnamedRider: 'Jemand',
};
