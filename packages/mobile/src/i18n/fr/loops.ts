import type { French } from '../languages';

export const loops: French['loops'] = {
  title: 'Trouver une boucle',
  name: '{{heading}} par {{via}}',
  directions: {
    north: 'Nord',
    northEast: 'Nord-est',
    east: 'Est',
    southEast: 'Sud-est',
    south: 'Sud',
    southWest: 'Sud-ouest',
    west: 'Ouest',
    northWest: 'Nord-ouest',
  },
  hills: { flat: 'Plat', rolling: 'Vallonné', hilly: 'Accidenté' },
  ask: {
    length: 'Quelle distance\u00a0?',
    hills: 'Quel relief\u00a0?',
    start: 'Quand partez-vous\u00a0?',
  },
  withStop: 'Pause café',
  withoutStop: 'Sans halte',
  open: 'ouvert à votre arrivée',
  hoursUnknown: 'horaires inconnus',
  noCafe: 'Aucune pause café trouvée pour cette boucle',
  others: 'Autres',
  use: 'Choisir la boucle',
  saveAndPlan: 'Enregistrer et planifier la sortie',
  askStart: 'D’où partez-vous\u00a0? Touchez la carte ou cherchez un lieu.',
  offMap:
    'Aucune route de notre carte ne passe par là. Elle couvre {{area}}\u00a0: touchez-la ou cherchez un lieu.',
  noneTitle: 'Aucune boucle depuis ici',
  noneMessage: 'Aucun circuit trouvé. Essayez un autre départ.',
  nearest: 'Aucune boucle de {{distance}} trouvée. Voici ce qui s’en approche.',
};
