import type { French } from '../languages';

export const notifications: French['notifications'] = {
  groupHandedOver: 'Vous êtes maintenant propriétaire de ce groupe.',
  followRequest:
    'Souhaite vous suivre. Vous choisissez ce que cette personne voit.',
  sos: {
    title: 'SOS de {{riderName}}',
    body: 'A besoin d’aide sur la sortie «\u00a0{{rideTitle}}\u00a0». Ouvrez la carte en direct.',
  },
  sosCleared: {
    title: '{{riderName}} va bien',
    body: 'A mis fin à son SOS sur la sortie «\u00a0{{rideTitle}}\u00a0».',
  },
  sosOffRide: {
    title: '{{riderName}} ne fait plus partie de la sortie',
    body: 'Son SOS sur «\u00a0{{rideTitle}}\u00a0» est toujours actif, mais vous ne voyez plus sa position.',
  },
  attachment: {
    photo: 'Photo',
    voice: 'Message vocal',
    location: 'Position',
    rideInvite: 'Invitation à une sortie',
  },
  unnamedRider: 'Quelqu’un',
};
