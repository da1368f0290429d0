import type { French } from '../languages';

export const files: French['files'] = {
  import: 'Importer un fichier',
  reading: 'Lecture du fichier…',
  pickAnother: 'Choisir un autre fichier',
  ridden: 'Effectuée\u00a0: {{date}}, {{time}}',
  rideHint:
    'Comme sortie, elle compte une fois, dans la semaine où vous l’avez faite, même si votre téléphone l’a aussi enregistrée. Les trajets en voiture ou en train sont exclus.',
  planFull:
    'Votre forfait ne permet pas d’autre sortie. Une nouvelle sortie reste «\u00a0Non enregistrée\u00a0» et ne compte pas pour vos objectifs.',
  addAsRide: 'Ajouter comme sortie',
  added: 'Sortie ajoutée',
  duplicate: 'Vous aviez déjà cette sortie. Elle compte une fois.',
  useAsRoute: 'Utiliser comme parcours',
  parts: {
    message: 'Ce fichier contient plusieurs parcours distincts.',
    unnamed: 'Parcours {{number}}',
    all: 'Les réunir en un parcours',
  },
  send: {
    title: 'Envoyer au compteur GPS',
    detail: 'Garmin, Wahoo, Karoo et autres',
    hint: 'Choisissez ensuite l’appli de votre compteur. Elle lui transmet le parcours à la prochaine synchronisation.',
    fit: {
      title: 'Parcours FIT',
      detail: 'Avec virages et haltes. Idéal pour la plupart des appareils',
    },
    tcx: {
      title: 'Parcours TCX',
      detail: 'Avec virages et haltes, pour les anciens appareils',
    },
    gpx: {
      title: 'Trace GPX',
      detail: 'Tracé et haltes seulement, pour toute appli',
    },
  },
};
