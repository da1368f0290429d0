import type { Spanish } from '../languages';

export const followPage: Spanish['followPage'] = {
  title: {
    waiting: '{{name}} aún no ha salido',
    out: '{{name}} está pedaleando',
    paused: '{{name}} está haciendo una pausa',
    finished: '{{name}} ha terminado la salida',
    goneSilent: 'Sin noticias de {{name}}',
  },
  backAt: 'De vuelta hacia las {{time}}',
  toGo: '{{distance}} hasta el final de la ruta',
  nearlyBack: 'En el final de la ruta o muy cerca',
  noPosition: {
    waiting: 'Su posición aparecerá aquí cuando empiece.',
    out: 'Ahora no se comparte ninguna posición. Esta página se actualiza sola.',
    finished: 'Este enlace ya no muestra ninguna posición.',
    goneSilent:
      'Su móvil lleva doce horas sin enviar nada, así que se ha cerrado la grabación. Puede que no tenga batería.',
  },
};
