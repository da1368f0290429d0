import type { Spanish } from '../languages';

export const loops: Spanish['loops'] = {
  title: 'Buscar una circular',
  name: '{{heading}} por {{via}}',
  directions: {
    north: 'Al norte',
    northEast: 'Al noreste',
    east: 'Al este',
    southEast: 'Al sureste',
    south: 'Al sur',
    southWest: 'Al suroeste',
    west: 'Al oeste',
    northWest: 'Al noroeste',
  },
  hills: { flat: 'Llana', rolling: 'Ondulada', hilly: 'Montañosa' },
  ask: {
    length: '¿Qué distancia?',
    hills: '¿Cuánto desnivel?',
    start: '¿Cuándo sales?',
  },
  withStop: 'Con café',
  withoutStop: 'Sin parada',
  open: 'abierto al llegar',
  hoursUnknown: 'horario desconocido',
  noCafe: 'No hemos encontrado café para esta ruta',
  others: 'Otras',
  use: 'Usar esta ruta',
  saveAndPlan: 'Guardar y planear la salida',
  askStart: '¿Desde dónde sales? Toca el mapa o busca un lugar.',
  offMap:
    'No hay ninguna vía de nuestro mapa cerca. Cubre {{area}}: tócalo o busca un lugar.',
  noneTitle: 'No hay circular desde aquí',
  noneMessage: 'No se encontró ningún circuito. Prueba otro inicio.',
  nearest:
    'No se encontró una circular de {{distance}}. Esto es lo más parecido.',
};
