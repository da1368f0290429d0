import type { French } from '../languages';

export const attendance: French['attendance'] = {
  answers: {
    going: 'Je viens',
    waitlisted: 'Attendre une place',
  },
  full: 'Complet',
  noPlaceYet:
    'Vous êtes sur la liste d’attente\u00a0: vous verrez le groupe quand vous aurez une place.',
  places_one: '{{count}} place',
  places_many: '{{count}} places',
  places_other: '{{count}} places',
  waiting_one: '{{count}} en attente',
  waiting_many: '{{count}} en attente',
  waiting_other: '{{count}} en attente',
  goingOf: 'Inscrits\u00a0: {{going}} sur {{places}}',
  noPlace:
    'Vous n’avez pas de place sur cette sortie\u00a0: le groupe et vous ne vous voyez pas. Votre enregistrement continue.',
  startWhenFull:
    'La sortie est complète. On ne vous y verra qu’une fois que vous aurez une place.',
  nobodyNew: 'Aucune nouvelle personne n’a été invitée.',
  myPosition: 'Vous êtes numéro {{position}} sur la liste d’attente.',
  placeElsewhere: 'Vous roulez avec {{name}}. Une place ici remplace l’autre.',
  stillComing: 'Nouvelle date\u00a0: {{when}}. Vous venez toujours\u00a0?',
  leads_one: '{{names}} mène',
  leads_many: '{{names}} mènent',
  leads_other: '{{names}} mènent',
  atTheBack: 'Serre-file\u00a0: {{names}}',
  needsLeader: 'Sans responsable',
  volunteer: 'Je mène',
  nameLeader: 'Nommer un responsable',
  options: 'Options pour {{name}}',
  letIn: 'Donner une place',
  make: {
    leader: 'Nommer responsable',
    backMarker: 'Nommer serre-file',
  },
  endRole: 'Retirer le rôle',
  stepDown: {
    action: 'Quitter mon rôle',
    title: 'Quitter votre rôle\u00a0?',
    message:
      'En quittant votre place, vous quittez aussi votre rôle à cette date.',
  },
  early: {
    title: 'Cette sortie n’a lieu que le {{when}}',
    leader:
      'Si vous la démarrez maintenant, les autres sont prévenus, et en terminant vous pouvez la clore pour tous.',
    rider:
      'Pour rouler maintenant, enregistrez une sortie solo. Votre réponse à celle-ci ne change pas.',
    routeSolo: 'Faire le parcours en solo',
    startNow: 'La démarrer maintenant',
  },
  contacts: {
    title: 'Contacts pour les responsables',
    on: 'Visibles pendant une sortie',
    off: 'Non visibles',
    intro:
      'L’organisateur, les responsables et les admins du groupe voient votre numéro et un contact d’urgence pendant la sortie, et jusqu’à 6 heures après le départ s’ils sont sans nouvelles de vous.',
    share: 'Les montrer aux responsables',
    phone: 'Mon numéro de téléphone',
  },
};
