import type { French } from '../languages';

export const course: French['course'] = {
  turns: {
    start: 'Départ',
    straight: 'Tout droit',
    slightLeft: 'Léger à g.',
    left: 'Gauche',
    sharpLeft: 'Serré à g.',
    keepLeft: 'Rester à g',
    slightRight: 'Léger à d.',
    right: 'Droite',
    sharpRight: 'Serré à d.',
    keepRight: 'Rester à d',
    uTurn: 'Demi-tour',
    roundabout: 'Rond-point',
    ferry: 'Bac',
    stop: 'Halte',
    arrive: 'Arrivée',
  },
  exit: 'Sortie {{exit}}',
  gap: 'Coupure',
  onto: '{{turn}}\u00a0: {{road}}',
};
