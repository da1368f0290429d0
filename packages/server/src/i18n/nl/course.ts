import type { Dutch } from '../languages';

export const course: Dutch['course'] = {
  turns: {
    start: 'Start',
    straight: 'Rechtdoor',
    slightLeft: 'Flauw li.',
    left: 'Linksaf',
    sharpLeft: 'Scherp li.',
    keepLeft: 'Houd li.',
    slightRight: 'Flauw re.',
    right: 'Rechtsaf',
    sharpRight: 'Scherp re.',
    keepRight: 'Houd re.',
    uTurn: 'Keer om',
    roundabout: 'Rotonde',
    ferry: 'Pont',
    stop: 'Stop',
    arrive: 'Finish',
  },
  exit: 'Afslag {{exit}}',
  gap: 'Gat',
  onto: '{{turn}}: {{road}}',
};
