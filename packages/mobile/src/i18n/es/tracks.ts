import type { Spanish } from '../languages';

export const tracks: Spanish['tracks'] = {
  times: 'de {{from}} a {{to}}',
  averageSpeed: 'Media {{unit}}',
  power: 'Potencia',
  climb: '{{height}} de desnivel',
  carried: {
    vehicle: '{{distance}} en coche o tren',
    hop: '{{distance}} sin GPS',
    leftOut: 'No cuenta · desde {{time}}',
    counted: 'Cuenta · desde {{time}}',
    count: 'Contarlo de todos modos',
  },
  trim: {
    title: 'Recortar el track',
    open: 'Recortar',
    fromT: 'Inicio',
    toT: 'Final',
    keeps: 'Conservar {{distance}}',
    keepsNothing: 'No quedaría nada',
    canUndo: 'Puedes deshacerlo cuando quieras.',
    done: 'Recortado',
    undo: 'Deshacer',
  },
  makeRoute: 'Convertir en ruta',
  delete: {
    ride: {
      label: 'Eliminar salida',
      question: '¿Eliminar esta salida?',
      warning:
        'Su track, sus fotos y sus notas de voz se eliminan para siempre, y también tus publicaciones sobre ella.',
    },
    track: {
      label: 'Eliminar mi track',
      question: '¿Eliminar tu track?',
      warning:
        'Se elimina para siempre, también de tus objetivos y publicaciones. La salida y tus fotos se quedan.',
    },
  },
  companions: {
    with: 'Con {{name}}',
    withMore_one: 'Con {{name}} y {{count}} más',
    withMore_many: 'Con {{name}} y {{count}} más',
    withMore_other: 'Con {{name}} y {{count}} más',
    allFinished: 'Todos han terminado',
    unfinished_one: '{{count}} no ha terminado',
    unfinished_many: '{{count}} no han terminado',
    unfinished_other: '{{count}} no han terminado',
  },
  album: {
    title: 'Fotos de todos',
    photoBy: 'Foto de {{name}}',
    privatePhoto: 'Foto que no has compartido aquí',
    unshared_one: 'No has compartido aquí {{count}} de ellas.',
    unshared_many: 'No has compartido aquí {{count}} de ellas.',
    unshared_other: 'No has compartido aquí {{count}} de ellas.',
    share: 'Compartir con la salida',
    takeOut: 'Dejar de compartir',
  },
  rider: {
    groups: 'Grupos en común',
    noGroups: 'Ningún grupo en común',
    rides: 'Salidas publicadas',
    noRides: 'Las salidas que publique en tus grupos aparecerán aquí.',
    earlier: 'Ver salidas anteriores',
  },
};
