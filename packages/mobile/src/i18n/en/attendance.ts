export const attendance = {
  answers: {
    going: "I'm going",
    waitlisted: 'Join waiting list',
  },
  full: 'Full',
  noPlaceYet:
    'You are on the waiting list, so you cannot see the group until you get a place.',
  places_one: '{{count}} place',
  places_other: '{{count}} places',
  waiting_one: '{{count}} waiting',
  waiting_other: '{{count}} waiting',
  goingOf: '{{going}} of {{places}} going',
  noPlace:
    'You have no place on this ride, so you and its riders do not see each other. Your recording goes on.',
  startWhenFull:
    'This ride is full. Its riders see you only once you have a place.',
  nobodyNew: 'Nobody new was invited.',
  myPosition: 'You are number {{position}} on the waiting list.',
  placeElsewhere:
    'You are going with {{name}}. A place here replaces that one.',
  stillComing: 'It is now on {{when}}. Still coming?',
  leads_one: '{{names}} leads',
  leads_other: '{{names}} lead',
  atTheBack: '{{names}} at the back',
  needsLeader: 'Needs a leader',
  volunteer: "I'll lead",
  nameLeader: 'Name a leader',
  options: 'Options for {{name}}',
  letIn: 'Give a place',
  make: {
    leader: 'Make leader',
    backMarker: 'Make back marker',
  },
  endRole: 'Take the role away',
  stepDown: {
    action: 'Step down',
    title: 'Give up your role?',
    message: 'Your role on this date ends when you give up your place.',
  },
  early: {
    title: 'This ride is not until {{when}}',
    leader:
      'If you start it now, its riders are told, and your Finish can end it for everyone.',
    rider:
      'To ride now, record a solo ride. Your answer to this one stays as it is.',
    routeSolo: 'Ride the route solo',
    startNow: 'Start it now',
  },
  contacts: {
    title: 'Contacts for ride leaders',
    on: 'Shown while a ride is on',
    off: 'Not shown',
    intro:
      'A ride’s organizer, leaders and group admins can see your number and one emergency contact while it is under way, and until 6 hours after its start if you are not accounted for.',
    share: 'Show them to leaders',
    phone: 'My phone number',
  },
};
