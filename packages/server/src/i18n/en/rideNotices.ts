export const rideNotices = {
  colon: ':',
  moved: 'Moved to {{when}}',
  backOn: 'Back on for {{when}}',
  meetsAt: 'Now meets at {{place}}',
  newMeetingPoint: 'The meeting point has moved',
  newRoute: 'The route has changed',
  changedFollowing: 'The later dates change too.',
  stillComing: 'Still coming?',
  cancelled: 'The ride on {{when}} is cancelled',
  cancelledFollowing: 'So are the later dates.',
  newGroupRide: {
    once: 'New group ride on {{when}}.',
    weekly: 'New group ride, every week from {{when}}.',
    fortnightly: 'New group ride, every two weeks from {{when}}.',
  },
  roleGiven: {
    leader: '{{riderName}} made you a leader for {{when}}.',
    backMarker: '{{riderName}} made you the back marker for {{when}}.',
  },
  leaderLeft: '{{riderName}} is no longer leading on {{when}}.',
  placeGiven: 'You have a place for {{when}}.',
  placeRequested:
    '{{riderName}} has started, but the ride is full. Let them in?',
  runningLate: '{{riderName}} is running late.',
  strangerJoined:
    '{{riderName}} has joined the ride. They are not a friend or in a group of yours.',
  removedFromRide:
    'You have been removed from this ride. Its riders no longer see you, and any recording stays yours.',
  rideHandedOver:
    'The organizer has left, so the ride on {{when}} is now yours.',
  seriesWaiting:
    'Your plan’s ride limit is reached, so no further dates are being added. Delete old rides or get Plus.',
  rideReminder: 'Starts at {{startsAt, datetime}}.',
  rideInvitation: '{{riderName}} invited you to this ride.',
  crewStarting: '{{riderName}} has started riding.',
};
