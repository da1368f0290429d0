import type { Spanish } from '../languages';

export const files: Spanish['files'] = {
  import: 'Importar un archivo',
  reading: 'Leyendo el archivo…',
  pickAnother: 'Elegir otro archivo',
  ridden: 'Realizada: {{date}}, {{time}}',
  rideHint:
    'Como salida cuenta en la semana en que la hiciste. Lo que también grabó tu móvil cuenta una vez.',
  addAsRide: 'Añadir como salida',
  useAsRoute: 'Usar como ruta',
  parts: {
    message: 'Este archivo contiene varias rutas distintas.',
    unnamed: 'Ruta {{number}}',
    all: 'Unirlas en una sola ruta',
  },
  send: {
    title: 'Enviar al ciclocomputador',
    detail: 'Garmin, Wahoo, Karoo y otros',
    hint: 'Después elige la app de tu ciclocomputador. Le pasará la ruta en la próxima sincronización.',
    fit: {
      title: 'Trayecto FIT',
      detail: 'Con giros y paradas. Lo mejor para casi todos los equipos',
    },
    tcx: {
      title: 'Trayecto TCX',
      detail: 'Con giros y paradas, para equipos antiguos',
    },
    gpx: {
      title: 'Track GPX',
      detail: 'Solo trazado y paradas, para cualquier app',
    },
  },
};
