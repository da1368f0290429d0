import type { Spanish } from '../languages';

export const common: Spanish['common'] = {
  add: 'Añadir',
  back: 'Atrás',
  backToTop: 'Volver arriba',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  loading: 'Cargando',
  map: 'Mapa',
  mapCredit: 'Rutas y lugares © colaboradores de OpenStreetMap',
  more: 'Más',
  myLocation: 'Mi ubicación',
  noLocation: 'No se conoce tu posición.',
  offline: 'No tienes conexión',
  savingLocally: 'Sin conexión: se guarda en el móvil',
  openSettings: 'Abrir Ajustes',
  remove: 'Quitar',
  retry: 'Reintentar',
  save: 'Guardar',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'No se han guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  tabs: {
    home: 'Inicio',
    rides: 'Salidas',
    routes: 'Rutas',
    coffee: 'Café',
    groups: 'Grupos',
    chat: 'Chat',
  },
};

export const units: Spanish['units'] = {
  km: 'km',
  mi: 'mi',
  m: 'm',
  ft: 'ft',
  kmPerHour: 'km/h',
  miPerHour: 'mph',
  megabytes: 'MB',
  gigabytes: 'GB',
  minutes: '{{minutes}}\u00a0min',
  hoursAndMinutes: '{{hours}}\u00a0h\u00a0{{minutes}}',
};

export const validation: Spanish['validation'] = {
  badCharacter: 'Contiene un carácter que no se puede guardar.',
  bandBackwards: 'La velocidad máxima debe superar la mínima.',
  bandNameTaken: 'Otro nivel ya tiene este nombre.',
  bandsOverlap: 'Este nivel se solapa con otro.',
  emptyPost: 'Añade una foto o unas palabras.',
  code: 'Escribe los seis dígitos del correo.',
  email: 'Escribe una dirección de correo, como nombre@example.org.',
  invalid: 'Revísalo e inténtalo de nuevo.',
  inviteCode:
    'Escribe las diez letras y cifras de una invitación, o su enlace.',
  number: 'Escribe un número, como 120 o 62,5.',
  phone: 'Escribe un teléfono de 7 a 15 dígitos.',
  required: 'Rellena este campo.',
  tooLarge: 'Ese número es demasiado alto.',
  tooLong: 'Es demasiado largo.',
  tooSmall: 'Ese número es demasiado bajo.',
};
