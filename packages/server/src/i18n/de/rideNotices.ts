import type { German } from '../languages';

export const rideNotices: German['rideNotices'] = {
  colon: ':',
  moved: 'Verschoben auf {{when}} Uhr',
  backOn: 'Findet jetzt am {{when}} Uhr statt',
  meetsAt: 'Neuer Treffpunkt ist {{place}}',
  newMeetingPoint: 'Der Treffpunkt wurde verlegt',
  newRoute: 'Die Route hat sich geändert',
  changedFollowing: 'Das gilt auch für die folgenden Termine.',
  stillComing: 'Bist du noch dabei?',
  cancelled: 'Die Fahrt am {{when}} Uhr ist abgesagt',
  cancelledFollowing: 'Die folgenden Termine auch.',
  newGroupRide: {
    once: 'Neue Gruppenfahrt am {{when}} Uhr.',
    weekly: 'Neue Gruppenfahrt, jede Woche ab {{when}} Uhr.',
    fortnightly: 'Neue Gruppenfahrt, alle zwei Wochen ab {{when}} Uhr.',
  },
  roleGiven: {
    leader: '{{riderName}} hat dich für {{when}} Uhr als Leitung eingetragen.',
    backMarker:
      '{{riderName}} hat dich für {{when}} Uhr als Schlusslicht eingetragen.',
  },
  leaderLeft: '{{riderName}} hat die Leitung für {{when}} Uhr abgegeben.',
  placeGiven: 'Du hast einen Platz für {{when}} Uhr.',
  placeRequested:
    '{{riderName}} ist gestartet, aber die Fahrt ist voll. Trotzdem aufnehmen?',
  runningLate: '{{riderName}} verspätet sich.',
  strangerJoined:
    '{{riderName}} ist jetzt dabei. Ihr seid weder befreundet noch in einer gemeinsamen Gruppe.',
  removedFromRide:
    'Du wurdest aus dieser Fahrt entfernt. Die anderen sehen dich nicht mehr, deine Aufzeichnung bleibt dir.',
  rideHandedOver:
    'Die Fahrt am {{when}} Uhr organisierst jetzt du, weil die zuständige Person gegangen ist.',
  seriesWaiting:
    'Das Fahrtenlimit deines Tarifs ist erreicht, daher kommen keine Termine hinzu. Lösche alte Fahrten oder hol dir Plus.',
  rideReminder: 'Start um {{startsAt, datetime}} Uhr.',
  rideInvitation: '{{riderName}} hat dich zu dieser Fahrt eingeladen.',
  crewStarting: '{{riderName}} ist losgefahren.',
};
