import type { Dutch } from '../languages';

export const notifications: Dutch['notifications'] = {
  groupHandedOver: 'Jij bent nu de eigenaar van deze groep.',
  followRequest: 'Wil je volgen. Jij bepaalt wat je deelt.',
  sos: {
    title: 'SOS van {{riderName}}',
    body: 'Heeft hulp nodig op de rit ‘{{rideTitle}}’. Open de live kaart.',
  },
  sosCleared: {
    title: '{{riderName}} is in orde',
    body: 'Heeft het SOS op de rit ‘{{rideTitle}}’ beëindigd.',
  },
  sosOffRide: {
    title: '{{riderName}} hoort niet meer bij de rit',
    body: 'Het SOS op de rit ‘{{rideTitle}}’ staat nog aan, maar je ziet de locatie niet meer.',
  },
  attachment: {
    photo: 'Foto',
    voice: 'Spraakbericht',
    location: 'Locatie',
    rideInvite: 'Uitnodiging voor rit',
  },
  unnamedRider: 'Een fietser',
};
