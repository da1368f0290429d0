import type { German } from '../languages';

export const course: German['course'] = {
  turns: {
    start: 'Start',
    straight: 'Geradeaus',
    slightLeft: 'Halblinks',
    left: 'Links',
    sharpLeft: 'Scharf li.',
    keepLeft: 'Li. halten',
    slightRight: 'Halbrechts',
    right: 'Rechts',
    sharpRight: 'Scharf re.',
    keepRight: 'Re. halten',
    uTurn: 'Wenden',
    roundabout: 'Kreisel',
    ferry: 'Fähre',
    stop: 'Stopp',
    arrive: 'Ziel',
  },
  exit: 'Ausfahrt {{exit}}',
  gap: 'Lücke',
  onto: '{{turn}}: {{road}}',
};
