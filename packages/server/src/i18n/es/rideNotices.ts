import type { Spanish } from '../languages';

export const rideNotices: Spanish['rideNotices'] = {
  colon: ':',
  moved: 'Pasa al {{when}}',
  backOn: 'Se hará el {{when}}',
  meetsAt: 'Ahora se sale de {{place}}',
  newMeetingPoint: 'El punto de encuentro ha cambiado',
  newRoute: 'La ruta ha cambiado',
  changedFollowing: 'Las fechas siguientes también cambian.',
  stillComing: '¿Sigues viniendo?',
  cancelled: 'La salida del {{when}} se ha cancelado',
  cancelledFollowing: 'Las fechas siguientes también.',
  newGroupRide: {
    once: 'Nueva salida del grupo el {{when}}.',
    weekly: 'Nueva salida del grupo, cada semana desde el {{when}}.',
    fortnightly: 'Nueva salida del grupo, cada dos semanas desde el {{when}}.',
  },
  roleGiven: {
    leader: '{{riderName}} te ha nombrado guía para el {{when}}.',
    backMarker: '{{riderName}} te ha encargado cerrar el grupo el {{when}}.',
  },
  leaderLeft: '{{riderName}} ya no hará de guía el {{when}}.',
  placeGiven: 'Tienes plaza para el {{when}}.',
  placeRequested:
    '{{riderName}} ha empezado, pero la salida está completa. ¿Le das plaza?',
  runningLate: '{{riderName}} llega tarde.',
  strangerJoined:
    '{{riderName}} se ha unido a la salida. No está entre tus amistades ni en tus grupos.',
  removedFromRide:
    'Te han quitado de esta salida. Los demás ya no te ven y tu grabación sigue siendo tuya.',
  rideHandedOver:
    'Quien organizaba se ha ido, así que la salida del {{when}} ahora es tuya.',
  seriesWaiting:
    'Has llegado al límite de salidas de tu plan y no se añaden más fechas. Borra salidas antiguas o pásate a Plus.',
  rideReminder: 'Hora de salida: {{startsAt, datetime}}.',
  rideInvitation: '{{riderName}} te ha invitado a esta salida.',
  crewStarting: '{{riderName}} ha empezado a rodar.',
};
