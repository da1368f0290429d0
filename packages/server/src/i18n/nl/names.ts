import type { Dutch } from '../languages';

export const names: Dutch['names'] = {
  firstChannel: 'algemeen',
  formerRider: 'Oud-lid',
  ride: 'Groepsrit',
  importedRide: 'Geïmporteerde rit',
  stops: {
    cafe: 'Café',
    restaurant: 'Restaurant',
    water: 'Drinkwater',
    bikeShop: 'Fietsenmaker',
    rest: 'Rustplek',
  },
};
