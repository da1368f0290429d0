import type { French } from '../languages';

export const followPage: French['followPage'] = {
  title: {
    waiting: '{{name}} n’a pas encore démarré',
    out: '{{name}} est en route',
    paused: '{{name}} fait une pause',
    finished: '{{name}} a terminé la sortie',
    goneSilent: 'Pas de nouvelles de {{name}}',
  },
  backAt: 'Retour vers {{time}}',
  toGo: 'Encore {{distance}} jusqu’à la fin du parcours',
  nearlyBack: 'À la fin du parcours, ou presque',
  noPosition: {
    waiting: 'Sa position s’affichera ici dès son départ.',
    out: 'Aucune position n’est partagée pour le moment. Cette page se met à jour toute seule.',
    finished: 'Ce lien ne montre plus de position.',
    goneSilent:
      'Son téléphone n’a rien envoyé depuis douze heures, l’enregistrement a donc été clos. Sa batterie est peut-être vide.',
  },
};
