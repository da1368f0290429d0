export const sosPage = {
  unnamed: 'A rider',
  title: {
    sos: '{{name}} needs help',
    sosCleared: '{{name}} is OK',
  },
  push: {
    sos: 'They pressed SOS on a bike ride. Tap to see where they are.',
    sosCleared: 'They have cleared their SOS.',
  },
  received: 'They pressed SOS on a bike ride. The alert arrived {{ago}}.',
  near: 'Near {{address}}',
  fixAge: 'Position from {{ago}}',
  oldFixAge: 'Last known position, from {{ago}}',
  noPosition: {
    noFix:
      'Their phone has not sent a position yet. It will show here as soon as it does.',
    hidden:
      'Their position is hidden, because they are inside one of their security zones. Call them, or look for a text message from them with the coordinates.',
    finished:
      'They have finished the ride, so their position is no longer shared. They have not said that they are OK.',
    cleared:
      'They have cleared their SOS, and their position is no longer shared.',
  },
  mapLabel: 'The roads around their position, with north at the top',
  mapCredit: '© OpenStreetMap contributors',
  openInMaps: 'Open in maps',
  openInApp: 'Open in the Softpedal app',
  notEmergencyServices: 'Softpedal does not call emergency services.',
  dialYourself: 'If they may be in danger, dial your emergency number now.',
  offline: 'No connection, so this may be out of date. Trying again…',
  expiredTitle: 'This link has expired',
  expiredBody: 'An SOS link stops working 24 hours after the ride.',
  unknownTitle: 'This link does not work',
  unknownBody:
    'Check that you opened the whole link. If you are worried about the person who sent it, call them.',
  profileTitle: 'Ride together on Softpedal',
  profileBody:
    'A rider has shared their profile with you. Open this link on a phone that has the Softpedal app to see it and ask to follow them.',
};
