import type { Spanish } from '../languages';

export const course: Spanish['course'] = {
  turns: {
    start: 'Inicio',
    straight: 'Recto',
    slightLeft: 'Leve izq.',
    left: 'Izquierda',
    sharpLeft: 'Fuerte izq',
    keepLeft: 'Por izq.',
    slightRight: 'Leve der.',
    right: 'Derecha',
    sharpRight: 'Fuerte der',
    keepRight: 'Por der.',
    uTurn: 'Da vuelta',
    roundabout: 'Rotonda',
    ferry: 'Ferri',
    stop: 'Parada',
    arrive: 'Final',
  },
  exit: 'Salida {{exit}}',
  gap: 'Salto',
  onto: '{{turn}}: {{road}}',
};
