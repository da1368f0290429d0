import type { Dutch } from '../languages';

export const rideNotices: Dutch['rideNotices'] = {
  colon: ':',
  moved: 'Verplaatst naar {{when}}',
  backOn: 'Gaat toch door op {{when}}',
  meetsAt: 'Verzamelen is nu bij {{place}}',
  newMeetingPoint: 'Het verzamelpunt is verplaatst',
  newRoute: 'De route is gewijzigd',
  changedFollowing: 'Dit geldt ook voor de latere data.',
  stillComing: 'Ga je nog mee?',
  cancelled: 'De rit van {{when}} is afgelast',
  cancelledFollowing: 'De latere data ook.',
  newGroupRide: {
    once: 'Nieuwe groepsrit op {{when}}.',
    weekly: 'Nieuwe groepsrit, elke week vanaf {{when}}.',
    fortnightly: 'Nieuwe groepsrit, om de week vanaf {{when}}.',
  },
  roleGiven: {
    leader: '{{riderName}} heeft je leider gemaakt voor {{when}}.',
    backMarker: '{{riderName}} heeft je hekkensluiter gemaakt voor {{when}}.',
  },
  leaderLeft: '{{riderName}} leidt de rit op {{when}} niet meer.',
  placeGiven: 'Je hebt een plek voor {{when}}.',
  placeRequested:
    '{{riderName}} is gestart, maar de rit is vol. Toch toelaten?',
  runningLate: '{{riderName}} komt later.',
  strangerJoined:
    '{{riderName}} doet nu mee. Jullie zijn geen vrienden en zitten niet samen in een groep.',
  removedFromRide:
    'Je bent uit deze rit verwijderd. De anderen zien je niet meer en je opname blijft van jou.',
  rideHandedOver:
    'De organisator is vertrokken, dus de rit van {{when}} is nu van jou.',
  seriesWaiting:
    'De ritlimiet van je abonnement is bereikt, dus er komen geen data meer bij. Verwijder oude ritten of neem Plus.',
  rideReminder: 'Vertrek om {{startsAt, datetime}}.',
  rideInvitation: '{{riderName}} heeft je uitgenodigd voor deze rit.',
  crewStarting: '{{riderName}} is vertrokken.',
};
