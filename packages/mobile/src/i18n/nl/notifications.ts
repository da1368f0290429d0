import type { Dutch } from '../languages';

export const notifications: Dutch['notifications'] = {
  channels: {
    sos: 'SOS',
    ride: 'Ritten en herinneringen',
    recording: 'Ritopname',
    club: 'Berichten en volgverzoeken',
  },
  off: 'Meldingen staan uit, dus je kunt berichten missen.',
  turnOn: 'Aanzetten',
  rideReminder: 'Vertrek om {{time}}.',
};
