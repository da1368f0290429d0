import type { Dutch } from '../languages';

export const followPage: Dutch['followPage'] = {
  title: {
    waiting: '{{name}} is nog niet vertrokken',
    out: '{{name}} is onderweg',
    paused: '{{name}} houdt pauze',
    finished: '{{name}} heeft de rit beëindigd',
    goneSilent: 'Geen nieuws van {{name}}',
  },
  backAt: 'Terug rond {{time}}',
  toGo: 'Nog {{distance}} tot het einde van de route',
  nearlyBack: 'Aan het einde van de route, of bijna',
  noPosition: {
    waiting: 'Na de start verschijnt hier de positie.',
    out: 'Er wordt nu geen positie gedeeld. Deze pagina ververst zichzelf.',
    finished: 'Deze link toont geen positie meer.',
    goneSilent:
      'De telefoon heeft twaalf uur niets verstuurd, dus de opname is afgesloten. Misschien is de accu leeg.',
  },
};
