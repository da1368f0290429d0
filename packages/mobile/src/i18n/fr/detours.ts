import type { French } from '../languages';

export const detours: French['detours'] = {
  title: 'Me guider vers',
  places: {
    route: 'Le parcours',
    group: 'Le groupe',
    stop: 'La halte suivante',
    finish: 'L’arrivée',
  },
  nowhere:
    'Cette sortie n’a pas de parcours, et personne d’autre n’est sur la carte.',
  aRider: 'Un cycliste',
  planning: 'Recherche du chemin…',
  unknown: 'Leur position ou la vôtre est inconnue.',
  shortWay: '{{distance}} au plus court',
  noWay: 'Aucune route trouvée\u00a0: seulement la direction',
  offline: 'Sans réseau, seulement la direction',
  meetAt: 'Jonction au {{unit}} {{mark}}',
  lead: '{{time}} avant eux',
  cannotCatch: 'Impossible de les rejoindre avant\u00a0: {{place}}',
  end: 'Arrêter ce guidage',
  straightLine: '{{place}}, {{direction}}',
  directions: {
    ahead: 'devant vous',
    right: 'sur votre droite',
    behind: 'derrière vous',
    left: 'sur votre gauche',
    north: 'au nord',
    east: 'à l’est',
    south: 'au sud',
    west: 'à l’ouest',
  },
};
