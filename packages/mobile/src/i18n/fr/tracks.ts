import type { French } from '../languages';

export const tracks: French['tracks'] = {
  times: 'de {{from}} à {{to}}',
  averageSpeed: 'Moy. {{unit}}',
  power: 'Puissance',
  climb: '{{height}} de dénivelé',
  carried: {
    vehicle: '{{distance}} en voiture ou en train',
    hop: '{{distance}} sans GPS',
    leftOut: 'Non compté · dès {{time}}',
    counted: 'Compté · dès {{time}}',
    count: 'Le compter quand même',
  },
  trim: {
    title: 'Rogner la trace',
    open: 'Rogner',
    fromT: 'Début',
    toT: 'Fin',
    keeps: 'Garder {{distance}}',
    keepsNothing: 'Il ne resterait rien',
    canUndo: 'Vous pourrez l’annuler à tout moment.',
    done: 'Rognée',
    undo: 'Annuler',
  },
  makeRoute: 'En faire un parcours',
  delete: {
    ride: {
      label: 'Supprimer la sortie',
      question: 'Supprimer cette sortie\u00a0?',
      warning:
        'Sa trace, ses photos et ses notes vocales seront définitivement supprimées, ainsi que vos publications à son sujet.',
    },
    track: {
      label: 'Supprimer ma trace',
      question: 'Supprimer votre trace\u00a0?',
      warning:
        'Elle sera définitivement supprimée, y compris de vos objectifs et publications. La sortie et vos photos restent.',
    },
  },
  companions: {
    with: 'Avec {{name}}',
    withMore_one: 'Avec {{name}} et {{count}} autre',
    withMore_many: 'Avec {{name}} et {{count}} d’autres',
    withMore_other: 'Avec {{name}} et {{count}} autres',
    allFinished: 'Tout le monde a terminé',
    unfinished_one: '{{count}} n’a pas terminé',
    unfinished_many: '{{count}} n’ont pas terminé',
    unfinished_other: '{{count}} n’ont pas terminé',
  },
  album: {
    title: 'Photos de tous',
    photoBy: 'Photo de {{name}}',
    privatePhoto: 'Photo non partagée ici',
    unshared_one: 'Photos non partagées ici\u00a0: {{count}}.',
    unshared_many: 'Photos non partagées ici\u00a0: {{count}}.',
    unshared_other: 'Photos non partagées ici\u00a0: {{count}}.',
    share: 'Partager aux participants',
    takeOut: 'Ne plus partager',
  },
  rider: {
    groups: 'Groupes en commun',
    noGroups: 'Aucun groupe en commun',
    rides: 'Sorties publiées',
    noRides:
      'Les sorties que cette personne publie dans vos groupes apparaîtront ici.',
    earlier: 'Voir les sorties précédentes',
  },
};
