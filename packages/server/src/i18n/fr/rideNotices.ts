import type { French } from '../languages';

export const rideNotices: French['rideNotices'] = {
  colon: '\u00a0:',
  moved: 'Déplacée au {{when}}',
  backOn: 'Reprogrammée le {{when}}',
  meetsAt: 'Le rendez-vous est désormais à {{place}}',
  newMeetingPoint: 'Le lieu de rendez-vous a changé',
  newRoute: 'Le parcours a changé',
  changedFollowing: 'Les dates suivantes changent aussi.',
  stillComing: 'Venez-vous toujours\u00a0?',
  cancelled: 'La sortie du {{when}} est annulée',
  cancelledFollowing: 'Les dates suivantes aussi.',
  newGroupRide: {
    once: 'Nouvelle sortie du groupe le {{when}}.',
    weekly: 'Nouvelle sortie du groupe, chaque semaine à partir du {{when}}.',
    fortnightly:
      'Nouvelle sortie du groupe, toutes les deux semaines à partir du {{when}}.',
  },
  roleGiven: {
    leader: '{{riderName}} vous confie le rôle de responsable le {{when}}.',
    backMarker: '{{riderName}} vous confie le rôle de serre-file le {{when}}.',
  },
  leaderLeft: '{{riderName}} n’est plus responsable de la sortie du {{when}}.',
  placeGiven: 'Vous avez une place pour le {{when}}.',
  placeRequested:
    '{{riderName}} a pris le départ, mais la sortie est complète. Lui donner une place\u00a0?',
  runningLate: '{{riderName}} est en retard.',
  strangerJoined:
    '{{riderName}} a rejoint la sortie. Cette personne n’est ni dans vos amis ni dans vos groupes.',
  removedFromRide:
    'Vous ne faites plus partie de cette sortie. Les autres ne vous voient plus, et votre enregistrement reste à vous.',
  rideHandedOver:
    'La personne qui organisait est partie\u00a0: la sortie du {{when}} vous revient.',
  seriesWaiting:
    'La limite de sorties de votre forfait est atteinte, aucune date n’est donc ajoutée. Supprimez d’anciennes sorties ou passez à Plus.',
  rideReminder: 'Départ à {{startsAt, datetime}}.',
  rideInvitation: '{{riderName}} vous invite à cette sortie.',
  crewStarting: '{{riderName}} a pris le départ.',
};
