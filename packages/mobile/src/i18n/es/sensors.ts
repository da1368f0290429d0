import type { Spanish } from '../languages';

export const sensors: Spanish['sensors'] = {
  title: 'Sensores',
  kinds: { radar: 'Radar trasero', power: 'Potenciómetro' },
  radar: {
    clear: 'Radar: despejado',
    lost: 'Radar sin señal',
    lostWarning: 'No te avisará de vehículos hasta que vuelva.',
    vehicles_one: 'Vehículo a {{distance}}',
    vehicles_many: '{{count}} de vehículos, el 1.º a {{distance}}',
    vehicles_other: '{{count}} vehículos, el 1.º a {{distance}}',
  },
  watts: '{{watts}}\u00a0W',
  noPower: 'Sin datos de potencia',
  cadence: '{{rpm}}\u00a0rpm',
  battery: 'Batería {{percent}}\u00a0%',
  batteryLow: 'Batería baja: {{percent}}\u00a0%',
  connected: 'Conectado',
  notConnected: 'No conectado',
  onThisPhone: 'En este móvil',
  pairedHint:
    'Se conectan solos al empezar una salida. El móvil pita por cada vehículo que se acerca por detrás y emite un tono descendente si se pierde el radar.',
  elsewhere: 'En tu cuenta',
  pairAgain: 'Último uso: {{date}}. Vincúlalo para usarlo con este móvil.',
  empty: {
    title: 'Aún no hay sensores',
    message:
      'Vincula un radar Garmin Varia o un potenciómetro Bluetooth para ver el tráfico y los vatios mientras ruedas.',
  },
  add: 'Vincular un sensor',
  forget: {
    label: 'Olvidar {{name}}',
    title: '¿Olvidar {{name}}?',
    message: 'Puedes volver a vincularlo cuando quieras.',
    confirm: 'Olvidar',
  },
  scan: {
    hint: 'Enciende el radar, o gira las bielas para despertar el potenciómetro.',
    off: 'El Bluetooth está desactivado. Actívalo para buscar sensores.',
    refused: 'Softpedal no tiene permiso para usar el Bluetooth.',
    unnamed: 'Sensor sin nombre',
    pairing: 'Vinculando…',
    unreachable: 'No responde. Acércalo y cierra otras apps que lo usen.',
    unsupported: 'No es un radar trasero ni un potenciómetro.',
  },
};
