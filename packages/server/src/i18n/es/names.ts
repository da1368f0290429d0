import type { Spanish } from '../languages';

export const names: Spanish['names'] = {
  firstChannel: 'general',
  formerRider: 'Antiguo miembro',
  ride: 'Salida en grupo',
  importedRide: 'Salida importada',
  stops: {
    cafe: 'Cafetería',
    restaurant: 'Restaurante',
    water: 'Agua potable',
    bikeShop: 'Tienda de bicis',
    rest: 'Área de descanso',
  },
};
