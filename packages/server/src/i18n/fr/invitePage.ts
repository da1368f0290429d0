import type { French } from '../languages';

export const invitePage: French['invitePage'] = {
  title: 'Rejoignez {{name}}',
  members_one: '{{count, number}} cycliste',
  members_many: '{{count, number}} de cyclistes',
  members_other: '{{count, number}} cyclistes',
  open: 'Ouvrir dans Softpedal',
  noAppTitle: 'Pas encore l’application\u00a0?',
  noApp:
    'Installez Softpedal sur votre téléphone et connectez-vous. Rouvrez ensuite ce lien, ou saisissez ce code dans l’onglet Groupes\u00a0:',
  expires: 'Cette invitation est valable jusqu’au {{date, datetime}}.',
  expiredTitle: 'Cette invitation a expiré',
  expired:
    'Une invitation dure 14 jours. Demandez un nouveau lien à un admin du groupe.',
  unknownTitle: 'Cette invitation ne fonctionne pas',
  unknown:
    'Le lien est peut-être tronqué, ou un admin l’a remplacé. Demandez-en un nouveau à la personne qui vous l’a envoyé.',
};
