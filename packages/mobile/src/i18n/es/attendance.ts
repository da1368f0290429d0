import type { Spanish } from '../languages';

export const attendance: Spanish['attendance'] = {
  answers: {
    going: 'Me apunto',
    waitlisted: 'Esperar plaza',
  },
  full: 'Completa',
  noPlaceYet:
    'Estás en la lista de espera: no verás al grupo hasta que tengas plaza.',
  places_one: '{{count}} plaza',
  places_many: '{{count}} plazas',
  places_other: '{{count}} plazas',
  waiting_one: '{{count}} en espera',
  waiting_many: '{{count}} en espera',
  waiting_other: '{{count}} en espera',
  goingOf: 'Apuntados: {{going}} de {{places}}',
  noPlace:
    'No tienes plaza en esta salida, así que no os veis. Tu grabación continúa.',
  startWhenFull: 'La salida está completa. Solo te verán cuando tengas plaza.',
  nobodyNew: 'No se ha invitado a nadie nuevo.',
  myPosition: 'Tienes el número {{position}} en la lista de espera.',
  placeElsewhere: 'Vas con {{name}}. Una plaza aquí sustituye a aquella.',
  stillComing: 'Nueva fecha: {{when}}. ¿Sigues viniendo?',
  leads_one: 'Guía {{names}}',
  leads_many: 'Guían {{names}}',
  leads_other: 'Guían {{names}}',
  atTheBack: 'Cierre: {{names}}',
  needsLeader: 'Falta guía',
  volunteer: 'Guío yo',
  nameLeader: 'Nombrar guía',
  options: 'Opciones de {{name}}',
  letIn: 'Dar plaza',
  make: {
    leader: 'Hacer guía',
    backMarker: 'Poner de cierre',
  },
  endRole: 'Quitar la función',
  stepDown: {
    action: 'Dejar la función',
    title: '¿Dejar tu función?',
    message: 'Al dejar tu plaza, dejas también tu función en esta fecha.',
  },
  early: {
    title: 'Esta salida no es hasta el {{when}}',
    leader:
      'Si la empiezas ahora se avisa a los demás, y al terminar puedes acabarla para todos.',
    rider:
      'Para rodar ahora, graba una salida en solitario. Tu respuesta a esta no cambia.',
    routeSolo: 'Hacer la ruta en solitario',
    startNow: 'Empezarla ahora',
  },
  contacts: {
    title: 'Contactos para los guías',
    on: 'Visibles durante una salida',
    off: 'No visibles',
    intro:
      'Quien organiza o guía una salida y los admins del grupo ven tu número y un contacto de emergencia mientras está en marcha, y hasta 6 horas después del inicio si no se sabe de ti.',
    share: 'Mostrarlos a los guías',
    phone: 'Mi número de teléfono',
  },
};
