import type { German } from '../languages';

export const notifications: German['notifications'] = {
  channels: {
    sos: 'SOS',
    ride: 'Fahrten und Erinnerungen',
    recording: 'Fahrtaufzeichnung',
    club: 'Nachrichten und Follower-Anfragen',
  },
  off: 'Mitteilungen sind aus, du könntest also Nachrichten verpassen.',
  turnOn: 'Einschalten',
  rideReminder: 'Start um {{time}}.',
};
