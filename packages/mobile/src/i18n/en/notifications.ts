export const notifications = {
  channels: {
    sos: 'SOS',
    ride: 'Rides and reminders',
    recording: 'Ride recording',
    club: 'Messages and follow requests',
  },
  off: 'Notifications are off, so you may miss messages.',
  turnOn: 'Turn on',
  rideReminder: 'Starts at {{time}}.',
};
