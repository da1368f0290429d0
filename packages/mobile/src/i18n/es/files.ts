import type { Spanish } from '../languages';

export const files: Spanish['files'] = {
  import: 'Importar un archivo',
  reading: 'Leyendo el archivo…',
  pickAnother: 'Elegir otro archivo',
  ridden: 'Realizada: {{date}}, {{time}}',
  rideHint:
    'Como salida cuenta una vez, en la semana en que la hiciste, aunque también la grabara tu móvil. Los tramos en coche o tren no cuentan.',
  planFull:
    'Tu plan no admite más salidas. Una nueva queda como «Sin guardar» y no cuenta para tus objetivos.',
  addAsRide: 'Añadir como salida',
  added: 'Salida añadida',
  duplicate: 'Ya tenías esta salida. Cuenta una vez.',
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
