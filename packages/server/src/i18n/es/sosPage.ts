import type { Spanish } from '../languages';

export const sosPage: Spanish['sosPage'] = {
  unnamed: 'Alguien',
  title: { sos: '{{name}} necesita ayuda', sosCleared: '{{name}} está bien' },
  push: {
    sos: 'Ha pulsado SOS en una salida en bici. Toca para ver dónde está.',
    sosCleared: 'Ha terminado su SOS.',
  },
  received: 'Ha pulsado SOS en una salida en bici. El aviso llegó {{ago}}.',
  near: 'Cerca de {{address}}',
  fixAge: 'Posición de {{ago}}',
  oldFixAge: 'Última posición conocida, de {{ago}}',
  noPosition: {
    noFix:
      'Su móvil aún no ha enviado ninguna posición. Aparecerá aquí en cuanto lo haga.',
    hidden:
      'Su posición está oculta porque está en una de sus zonas protegidas. Llama a esta persona, o mira si te ha enviado un SMS con las coordenadas.',
    finished:
      'Ha terminado la salida, así que su posición ya no se comparte. No ha dicho que esté bien.',
    cleared: 'Ha terminado su SOS, y su posición ya no se comparte.',
  },
  mapLabel: 'Las vías alrededor de su posición, con el norte arriba',
  mapCredit: '© colaboradores de OpenStreetMap',
  openInMaps: 'Abrir en Mapas',
  openInApp: 'Abrir en la app de Softpedal',
  notEmergencyServices: 'Softpedal no llama a emergencias.',
  dialYourself: 'Si puede estar en peligro, llama ya al número de emergencias.',
  offline: 'Sin conexión: puede que esto no esté al día. Reintentando…',
  expiredTitle: 'Este enlace ha caducado',
  expiredBody:
    'Un enlace de SOS deja de funcionar 24 horas después de la salida.',
  unknownTitle: 'Este enlace no funciona',
  unknownBody:
    'Comprueba que has abierto el enlace completo. Si te preocupa la persona que lo envió, llámala.',
  profileTitle: 'Rodad juntos con Softpedal',
  profileBody:
    'Alguien ha compartido su perfil contigo. Abre este enlace en un móvil con la app de Softpedal para verlo y pedir seguir a esa persona.',
};
