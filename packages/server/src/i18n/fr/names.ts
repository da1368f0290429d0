import type { French } from '../languages';

export const names: French['names'] = {
  firstChannel: 'général',
  formerRider: 'Ancien membre',
  ride: 'Sortie de groupe',
  importedRide: 'Sortie importée',
  stops: {
    cafe: 'Café',
    restaurant: 'Restaurant',
    water: 'Eau potable',
    bikeShop: 'Vélociste',
    rest: 'Aire de repos',
  },
};
