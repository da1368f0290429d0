import type { French } from '../languages';

export const sosPage: French['sosPage'] = {
  unnamed: 'Quelqu’un',
  title: { sos: '{{name}} a besoin d’aide', sosCleared: '{{name}} va bien' },
  push: {
    sos: 'A déclenché un SOS pendant une sortie à vélo. Touchez pour voir sa position.',
    sosCleared: 'A mis fin à son SOS.',
  },
  received:
    'Cette personne a déclenché un SOS pendant une sortie à vélo. L’alerte est arrivée {{ago}}.',
  near: 'À proximité\u00a0: {{address}}',
  fixAge: 'Position relevée {{ago}}',
  oldFixAge: 'Dernière position connue, relevée {{ago}}',
  noPosition: {
    noFix:
      'Son téléphone n’a pas encore envoyé de position. Elle s’affichera ici dès qu’elle arrivera.',
    hidden:
      'Sa position est masquée, car cette personne est dans l’une de ses zones protégées. Appelez-la, ou regardez si elle vous a envoyé ses coordonnées GPS par SMS.',
    finished:
      'Cette personne a terminé sa sortie\u00a0: sa position n’est plus partagée. Elle n’a pas dit que tout allait bien.',
    cleared:
      'Cette personne a mis fin à son SOS, et sa position n’est plus partagée.',
  },
  mapLabel: 'Les routes autour de sa position, nord en haut',
  mapCredit: '© contributeurs OpenStreetMap',
  openInMaps: 'Voir sur une carte',
  openInApp: 'Ouvrir dans l’application Softpedal',
  notEmergencyServices: 'Softpedal n’appelle pas les secours.',
  dialYourself:
    'Si cette personne est peut-être en danger, composez tout de suite le numéro d’urgence.',
  offline:
    'Pas de connexion\u00a0: ces informations datent peut-être. Nouvel essai…',
  expiredTitle: 'Ce lien a expiré',
  expiredBody: 'Un lien SOS cesse de fonctionner 24 heures après la sortie.',
  unknownTitle: 'Ce lien ne fonctionne pas',
  unknownBody:
    'Vérifiez que vous avez ouvert le lien en entier. Si vous vous inquiétez pour la personne qui l’a envoyé, appelez-la.',
  profileTitle: 'Roulez ensemble avec Softpedal',
  profileBody:
    'Quelqu’un a partagé son profil avec vous. Ouvrez ce lien sur un téléphone équipé de Softpedal pour le voir et demander à suivre cette personne.',
};
