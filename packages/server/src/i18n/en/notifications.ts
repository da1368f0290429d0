export const notifications = {
  groupHandedOver: 'You are now the owner of this group.',
  followRequest: 'Wants to follow you. You choose what they see.',
  sos: {
    title: 'SOS from {{riderName}}',
    body: 'They need help on {{rideTitle}}. Open the live map.',
  },
  sosCleared: {
    title: '{{riderName}} is OK',
    body: 'They have cleared their SOS on {{rideTitle}}.',
  },
  sosOffRide: {
    title: '{{riderName}} is no longer on the ride',
    body: 'Their SOS on {{rideTitle}} is still on, but you can no longer see where they are.',
  },
  attachment: {
    photo: 'Photo',
    voice: 'Voice message',
    location: 'Location',
    rideInvite: 'Ride invite',
  },
  unnamedRider: 'A rider',
};
