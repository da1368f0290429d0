import type { French } from '../languages';

export const planning: French['planning'] = {
  notes: 'Notes',
  notesExample: 'Par exemple Garde-boue conseillés',
  again: 'Refaire cette sortie',
  routeNotShared:
    'Le parcours n’est pas repris, car il n’a pas été partagé avec vous.',
  noRoutes:
    'Dans Parcours, vous pouvez en tracer un, en importer un ou trouver une boucle.',
  newDate: 'Nouvelle date',
  later: 'Plus tard',
  repeat: {
    title: 'Répétition',
    never: 'Jamais',
    weekly: 'Chaque semaine',
    fortnightly: 'Tous les 15 jours',
    hint: 'Les quatre prochaines dates restent planifiées, avec les mêmes responsables.',
    ends: 'Plus aucune date n’est ajoutée. Celles déjà planifiées restent.',
  },
  paceGroups: {
    numbered: 'Groupe {{number}}',
    count_one: '{{count}} groupe d’allure',
    count_many: '{{count}} groupes d’allure',
    count_other: '{{count}} groupes d’allure',
    add: 'Ajouter un groupe d’allure',
    remove: 'Retirer {{name}}',
  },
  usualBands: {
    add: 'Ajouter les allures courantes',
    social: 'Balade',
    steady: 'Régulier',
    fast: 'Rapide',
  },
  places: 'Places',
  noLimit: 'Sans limite',
  leader: {
    choose: 'Qui mène\u00a0?',
    me: 'Vous',
    nobody: 'Personne pour l’instant',
    nobodyHint: 'Pour une sortie de groupe, un membre peut se proposer',
  },
  scope: {
    thisDate: 'Cette date seulement',
    following: 'Celle-ci et les suivantes',
    whichDates: 'Pour quelles dates\u00a0?',
    allGroups: 'Tous les groupes',
    oneGroup: '{{name}} seulement',
    othersStay: 'Les autres dates et groupes d’allure restent.',
    saveTitle: 'Modifier cette sortie\u00a0?',
    save: 'Enregistrer les modifications',
  },
  reason: {
    label: 'Motif (facultatif)',
    example: 'Par exemple Verglas',
    given: 'Motif\u00a0: {{reason}}',
    changed: 'Le programme a changé.',
  },
};
