import type { Spanish } from '../languages';

export const detours: Spanish['detours'] = {
  title: 'Llévame a',
  places: {
    route: 'La ruta',
    group: 'El grupo',
    stop: 'La próxima parada',
    finish: 'El final',
  },
  nowhere: 'Esta salida no tiene ruta y no hay nadie más en el mapa.',
  aRider: 'Un ciclista',
  planning: 'Buscando el camino…',
  unknown: 'No se conoce su posición o la tuya.',
  shortWay: '{{distance}} por el camino corto',
  noWay: 'No se ha encontrado camino: solo la dirección',
  offline: 'Sin cobertura, solo la dirección',
  meetAt: 'Encuentro en {{unit}} {{mark}}',
  lead: '{{time}} antes que ellos',
  cannotCatch: 'No puedes alcanzarlos antes de: {{place}}',
  end: 'Terminar estas indicaciones',
  straightLine: '{{place}}, {{direction}}',
  directions: {
    ahead: 'delante de ti',
    right: 'a tu derecha',
    behind: 'detrás de ti',
    left: 'a tu izquierda',
    north: 'al norte',
    east: 'al este',
    south: 'al sur',
    west: 'al oeste',
  },
};
