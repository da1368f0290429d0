import type { Spanish } from '../languages';

export const ridePage: Spanish['ridePage'] = {
  route: '{{distance}} · {{climb}} de desnivel',
  paceGroups: '{{groups}} grupos de ritmo',
  meetAt: 'Punto de encuentro',
  places_one: 'Queda {{count, number}} plaza',
  places_many: 'Quedan {{count, number}} de plazas',
  places_other: 'Quedan {{count, number}} plazas',
  full: 'Completa, con lista de espera',
  cancelled: 'Cancelada',
  cancelledTitle: 'Cancelada: {{title}}',
  isCancelled: 'Esta salida se ha cancelado.',
  changed: 'El plan ha cambiado: {{reason}}',
  isOver: 'Esta salida ha terminado.',
  answer: 'Responder en Softpedal',
  noApp:
    'Instala Softpedal en tu móvil y vuelve a abrir este enlace. Solo necesitas una dirección de correo.',
};
