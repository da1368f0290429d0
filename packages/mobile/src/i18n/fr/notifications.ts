import type { French } from '../languages';

export const notifications: French['notifications'] = {
  channels: {
    sos: 'SOS',
    ride: 'Sorties et rappels',
    recording: 'Enregistrement de la sortie',
    club: 'Messages et demandes de suivi',
  },
  off: 'Les notifications sont désactivées\u00a0: vous risquez de manquer des messages.',
  turnOn: 'Activer',
  rideReminder: 'Départ à {{time}}.',
};
